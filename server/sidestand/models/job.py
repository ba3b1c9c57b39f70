from datetime import datetime

from sqlmodel import Field, SQLModel


class JobRun(SQLModel, table=True):
    """The latest run of a job that has to notice downtime."""

    __tablename__ = "job_runs"

    name: str = Field(primary_key=True)
    last_run_at: datetime
    paused_until: datetime
