"""Enumerations that several domain packages share."""

from enum import StrEnum


class Role(StrEnum):
    MEMBER = "member"
    VERIFIER = "verifier"
    APPROVER = "approver"


class Locale(StrEnum):
    MS = "ms"
    EN = "en"


class ClaimStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    VERIFIED = "verified"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
