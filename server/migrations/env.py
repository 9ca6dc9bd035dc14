import importlib
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import rooflight
from rooflight.database import Base
from rooflight.settings import DatabaseSettings

# Importing each package's models module registers its tables on Base.metadata.
for models_path in Path(rooflight.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"rooflight.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
