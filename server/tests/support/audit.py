from sqlmodel import select

from pulih.audit.models import AuditEntry


async def list_audit_entries(session):
    return (await session.exec(select(AuditEntry).order_by(AuditEntry.at))).all()
