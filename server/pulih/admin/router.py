"""Every back-office route. Sign-in and CSRF checks apply here, so no page can omit them."""

from fastapi import APIRouter, Depends

from pulih.admin import sign_in
from pulih.admin.allocations.router import router as allocations_router
from pulih.admin.audit.router import router as audit_router
from pulih.admin.centres.router import router as centres_router
from pulih.admin.claims.router import router as claims_router
from pulih.admin.csrf import verify_csrf_token
from pulih.admin.dependencies import get_current_administrator
from pulih.admin.drafts import store_expired_form
from pulih.admin.imports.router import router as imports_router
from pulih.admin.overview.router import router as overview_router
from pulih.admin.payments.router import router as payments_router
from pulih.admin.staff.router import router as staff_router

_SECTION_ROUTERS = (
    overview_router,
    staff_router,
    allocations_router,
    centres_router,
    claims_router,
    imports_router,
    audit_router,
    payments_router,
)

router = APIRouter(include_in_schema=False)
router.include_router(sign_in.router, dependencies=[Depends(verify_csrf_token)])
for section_router in _SECTION_ROUTERS:
    router.include_router(
        section_router,
        dependencies=[
            Depends(store_expired_form),
            Depends(get_current_administrator),
            Depends(verify_csrf_token),
        ],
    )
