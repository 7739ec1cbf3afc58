"""Alembic's entry point. It migrates the `database_url` config attribute, else DATABASE_URL."""

from importlib import import_module

from alembic import context

from pinward.database import Base, create_database_engine
from pinward.settings import DatabaseSettings

MODEL_MODULES = ["pinward.feedback.models", "pinward.geocoding.models", "pinward.sync.models"]

for module_name in MODEL_MODULES:
    import_module(module_name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
