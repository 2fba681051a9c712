from datetime import timedelta

from pulih.imports.models import ImportKind, ImportUploadContent
from pulih.imports.uploads import (
    UPLOAD_LIFETIME,
    apply_upload,
    create_upload,
    delete_expired_uploads,
)
from tests.support.import_files import build_csv

CONTENT = build_csv("name,type,lat,lng", "Klinik A,clinic,3,101")


async def test_applied_upload_keeps_no_file(session, member, now, select_rows):
    upload = await create_upload(session, ImportKind.CENTRES, "a.csv", CONTENT, member.user.id, now)

    await apply_upload(session, upload, now, skip_invalid=False)
    await session.commit()

    assert await select_rows(ImportUploadContent.upload_id) == []


async def test_cleanup_deletes_only_expired_files(session, member, now, select_rows):
    arguments = (session, ImportKind.CENTRES, "a.csv", CONTENT, member.user.id)
    await create_upload(*arguments, now)
    recent_upload = await create_upload(*arguments, now + timedelta(seconds=1))

    await delete_expired_uploads(session, now + UPLOAD_LIFETIME)
    await session.commit()

    assert await select_rows(ImportUploadContent.upload_id) == [recent_upload.id]
