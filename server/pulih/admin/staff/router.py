from fastapi import APIRouter

from pulih.admin.staff import dependants, detail, editing, listing

router = APIRouter()
router.include_router(listing.router)
router.include_router(editing.router)
router.include_router(detail.router)
router.include_router(dependants.router)
