"""The production API plus the routes and CORS policy that the browser preview needs."""

from fastapi import FastAPI, Response
from fastapi.middleware.cors import CORSMiddleware

from dev.mail_sink import MailSink, get_mail_text
from dev.map_features import build_map_geojson
from dev.sample_realtime import build_sample_trip_updates
from dev.sample_region import SAMPLE_INPUT, prepare_sample_region
from dev.traffic_simulator import TrafficSimulator
from pinward.app import create_app
from pinward.feeds.endpoint import parse_endpoint
from pinward.resources import Resources
from pinward.schemas import ApiModel
from pinward.transit.realtime.polling import RealtimeSource, open_source_store

TRIP_UPDATES_PATH = "/dev/trip-updates.pb"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class ReceivedMail(ApiModel):
    subject: str
    reply_to: str | None
    text: str
    attachment_names: list[str | None]


def create_dev_app(resources: Resources, mail_sink: MailSink, base_url: str) -> FastAPI:
    """Import the sample if needed and point its feeds at `base_url`, the app's own address."""
    region = prepare_sample_region(resources)
    realtime_source = RealtimeSource(endpoint=parse_endpoint(base_url + TRIP_UPDATES_PATH))
    open_source_store(region).save_source("sample", realtime_source)

    app = create_app(resources)
    app.include_router(TrafficSimulator(resources, base_url).router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/map.geojson")
    def get_map() -> Response:
        return Response(build_map_geojson(SAMPLE_INPUT.osm_path), media_type="application/geo+json")

    @app.get(TRIP_UPDATES_PATH)
    def get_trip_updates() -> Response:
        feed = build_sample_trip_updates(resources.clock())
        return Response(feed, media_type="application/x-protobuf")

    @app.get("/dev/mail")
    def list_mail() -> list[ReceivedMail]:
        return [
            ReceivedMail(
                subject=mail["Subject"],
                reply_to=mail["Reply-To"],
                text=get_mail_text(mail),
                attachment_names=[part.get_filename() for part in mail.iter_attachments()],
            )
            for mail in mail_sink.messages
        ]

    return app
