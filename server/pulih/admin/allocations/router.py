from fastapi import APIRouter

from pulih.admin.allocations import limit, listing, new_year

router = APIRouter()
router.include_router(listing.router)
router.include_router(limit.router)
router.include_router(new_year.router)
