from pinward.worker import create_celery_app


def test_schedule_names_exactly_the_defined_tasks(settings):
    app = create_celery_app(settings)

    app.loader.import_default_modules()

    defined_tasks = {name for name in app.tasks if not name.startswith("celery.")}
    assert set(app.conf.beat_schedule) == defined_tasks


def test_log_of_a_failed_task_omits_the_exception_message(settings, caplog):
    @create_celery_app(settings).task(shared=False)
    def raise_error():
        raise ValueError("Harbour Inn")

    raise_error.apply()

    [message] = caplog.messages
    assert "Harbour Inn" not in message
