def post_sync(client, *changes, since=None):
    response = client.post("/sync", {"since": since, "changes": changes})
    assert response.status_code == 200, response.content
    return response.json()


def list_outcomes(body):
    return [result["outcome"] for result in body["results"]]


def list_names(body, collection="ingredients"):
    return sorted(row["name"] for row in body[collection])
