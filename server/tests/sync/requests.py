import json


def post_sync(client, *changes, since=None):
    body = json.dumps({"since": since, "changes": changes}, default=str)
    response = client.post("/sync", body, content_type="application/json")
    assert response.status_code == 200, response.content
    return response.json()


def list_outcomes(body):
    return [result["outcome"] for result in body["results"]]


def list_names(body, collection="ingredients"):
    return sorted(row["name"] for row in body[collection])
