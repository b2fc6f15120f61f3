import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { expect, it, onTestFinished } from "vitest";

import { UnreachableError } from "@/services/api/apiClient";
import { axiosClient } from "@/services/api/axiosClient";

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { address: `http://127.0.0.1:${server.address().port}` };
}

function respondWith(status, body) {
  return startServer((_request, response) => response.writeHead(status).end(body));
}

it("sends the token and the device id as headers", async () => {
  const server = await startServer((request, response) =>
    response.end(JSON.stringify(request.headers)),
  );
  const headers = await axiosClient.sendRequest(
    { ...server, token: "abc", deviceId: "phone" },
    "getShop",
    {},
  );
  expect(headers).toMatchObject({ authorization: "Bearer abc", "x-device-id": "phone" });
});

it("throws a refusal as a DomainError with its details", async () => {
  const server = await respondWith(409, '{"code":"exceeds_stock","message":"","productIds":["a"]}');
  await expect(axiosClient.sendRequest(server, "signOut", {})).rejects.toMatchObject({
    name: "DomainError",
    code: "exceeds_stock",
    details: { productIds: ["a"] },
  });
});

it.each([
  [503, '{"code":"unavailable","message":"No database"}'],
  [404, "<html>Router</html>"],
  [200, "<html>Captive portal</html>"],
])("treats %i %s as unreachable", async (status, body) => {
  const server = await respondWith(status, body);
  await expect(axiosClient.sendRequest(server, "signOut", {})).rejects.toThrow(UnreachableError);
});

it("treats a timeout as unreachable", async () => {
  const server = await startServer(() => {});
  await expect(
    axiosClient.sendRequest({ ...server, timeoutMs: 20 }, "getShop", {}),
  ).rejects.toThrow(UnreachableError);
});

it("uploads exactly the given bytes", async () => {
  const server = await startServer(async (request, response) =>
    response.end(JSON.stringify([...(await buffer(request))])),
  );
  const file = { bytes: Uint8Array.of(1, 2, 3, 4).subarray(1, 3), contentType: "text/csv" };
  expect(await axiosClient.uploadFile(server, "previewProductImport", {}, file)).toEqual([2, 3]);
});

it("downloads a file with its name", async () => {
  const headers = {
    "content-type": "text/csv",
    "content-disposition": 'attachment; filename="a.csv"',
  };
  const server = await startServer((_request, response) =>
    response.writeHead(200, headers).end("A"),
  );
  expect(await axiosClient.downloadFile(server, "getShop", {})).toEqual({
    bytes: Uint8Array.of(65),
    contentType: "text/csv",
    fileName: "a.csv",
  });
});
