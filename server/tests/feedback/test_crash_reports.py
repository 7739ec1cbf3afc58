from dev.mail_sink import get_mail_text

REPORT = {
    "appVersion": "1.0.0",
    "platform": "ios 18.2",
    "errorName": "TypeError",
    "stack": "at PinRow (main.jsbundle:1:2345)",
}


def test_crash_report_is_mailed_without_unknown_fields(client, deliver_mail):
    client.post("/crash-reports", json=REPORT | {"message": "Harbour Inn", "lat": 60.17})

    assert get_mail_text(deliver_mail()[0]) == (
        "TypeError in 1.0.0 on ios 18.2\n\nat PinRow (main.jsbundle:1:2345)"
    )


def test_each_distinct_crash_is_mailed_once(client, deliver_mail):
    for report in [REPORT, REPORT, REPORT | {"appVersion": "1.0.1"}]:
        client.post("/crash-reports", json=report)

    assert len(deliver_mail()) == 2
