from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    # A SHA-256 digest, so that the table shows no identifier or IP address.
    key: str = Field(primary_key=True)
    attempt_count: int
    window_ends_at: datetime
