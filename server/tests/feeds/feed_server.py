"""A loopback HTTP server that publishes feeds for tests and benchmarks."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class FeedRequestHandler(BaseHTTPRequestHandler):
    server: "FeedServer"

    def do_GET(self) -> None:
        self.server.request_headers.append(self.headers)
        status, headers, body = self.server.responses[self.path]
        if "ETag" in headers and self.headers["If-None-Match"] == headers["ETag"]:
            status, body = 304, b""
        self.send_response_only(status)
        for name, value in {"Content-Length": str(len(body)), **headers}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


class FeedServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.responses: dict[str, tuple[int, dict[str, str], bytes]] = {}
        self.request_headers: list[Message] = []

    def publish(
        self, path: str, body: bytes = b"", status: int = 200, headers: dict[str, str] | None = None
    ) -> str:
        """Set the response for `path` and return its URL."""
        self.responses[path] = (status, headers or {}, body)
        return f"http://127.0.0.1:{self.server_port}{path}"


@contextmanager
def run_feed_server() -> Iterator[FeedServer]:
    with FeedServer() as server:
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield server
        finally:
            server.shutdown()
            thread.join()
