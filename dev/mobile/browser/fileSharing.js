import axios from "axios";

export async function downloadFile({ url, headers }) {
  const response = await axios(url, { headers, responseType: "blob" });
  return URL.createObjectURL(response.data);
}

export async function shareFile(uri, { name }) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();
}

export async function deleteDownloads() {}
