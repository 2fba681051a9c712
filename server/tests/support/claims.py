"""Creates committed claims through the real services, and calls the claim routes."""

from io import BytesIO
from uuid import uuid4

from pydantic_core import to_jsonable_python

from dev.sample_data.claims import ACTIONS_BY_STATUS
from pulih.claims.actions import apply_claim_action
from pulih.claims.documents.files import Upload, store_upload
from pulih.claims.documents.service import add_document
from pulih.claims.drafts import create_draft, update_claim
from pulih.claims.enums import DocumentKind
from pulih.claims.models import Claim, ClaimDocument
from pulih.claims.schemas import (
    ClaimActionRequest,
    ClaimFields,
    CreateClaimRequest,
    UpdateClaimRequest,
)
from pulih.clock import get_malaysia_date
from tests.support.documents import build_receipt

DEFAULT_COMMENT = "The receipt is not legible."


class ClaimFactory:
    """Extra keyword arguments set the `Claim` fields of the same name."""

    def __init__(self, context, accounts):
        self._context = context
        self._accounts = accounts
        self._default_reviewers = {}

    def build_request(self, **fields) -> CreateClaimRequest:
        defaults = {
            "id": uuid4(),
            "treatment_date": get_malaysia_date(self._get_current_time()),
            "provider_name": "Klinik Seri Mawar",
            "provider_address": "12 Jalan Reko, Kajang",
            "category": "outpatient",
            "claimed_sen": 15_000,
        }
        return CreateClaimRequest(**defaults | fields)

    async def create_empty_draft(self, owner, **fields) -> Claim:
        request = self.build_request(**fields)
        async with self._context.session_factory.begin() as session:
            await create_draft(session, owner.authenticated_user, request, self._get_current_time())
            return await session.get_one(Claim, request.id)

    async def create_claim(
        self,
        owner,
        status="draft",
        *,
        receipt=None,
        verifier=None,
        approver=None,
        approved_sen=None,
        **fields,
    ) -> Claim:
        """Create a claim with one receipt. A reviewer that is needed but not given is created."""
        claim = await self.create_empty_draft(owner, **fields)
        await self.attach_document(owner, claim, receipt)
        for action in ACTIONS_BY_STATUS[status]:
            if action in ("submit", "cancel"):
                actor = owner
            elif action == "approve":
                actor = approver or await self._get_default_reviewer("approver")
            else:
                actor = verifier or await self._get_default_reviewer("verifier")
            claim = await self.apply_action(actor, claim, action, approvedSen=approved_sen)
        return claim

    async def attach_document(self, owner, claim, content=None, kind="receipt") -> ClaimDocument:
        upload = Upload(uuid4(), claim.id, DocumentKind(kind), BytesIO(content or build_receipt()))
        document = await store_upload(self._context.storage, upload, self._get_current_time())
        async with self._context.session_factory.begin() as session:
            return await add_document(session, owner.authenticated_user, document)

    async def apply_action(self, actor, claim, action, **body) -> Claim:
        request = ClaimActionRequest.model_validate(build_action_body(claim, action, **body))
        async with self._context.session_factory.begin() as session:
            return await apply_claim_action(
                session, actor.authenticated_user, claim.id, request, self._get_current_time()
            )

    async def edit_claim(self, owner, claim, **fields) -> Claim:
        request = UpdateClaimRequest(**claim.model_dump() | fields)
        async with self._context.session_factory.begin() as session:
            await update_claim(
                session, owner.authenticated_user, claim.id, request, self._get_current_time()
            )
            return await session.get_one(Claim, claim.id)

    async def reload_claim(self, claim) -> Claim | None:
        async with self._context.session_factory() as session:
            return await session.get(Claim, claim.id)

    async def _get_default_reviewer(self, role):
        if role not in self._default_reviewers:
            self._default_reviewers[role] = await self._accounts.create_member(roles=[role])
        return self._default_reviewers[role]

    def _get_current_time(self):
        return self._context.clock.get_current_time()


class ClaimsApi:
    """Extra keyword arguments override the JSON fields of the same name."""

    def __init__(self, client):
        self._client = client

    async def create_claim(self, account, request, **body):
        json = request.model_dump(mode="json") | to_jsonable_python(body)
        return await self._client.post("/claims", json=json, headers=account.headers)

    async def get_claim(self, account, claim):
        return await self._client.get(f"/claims/{claim.id}", headers=account.headers)

    async def get_detail(self, account, claim) -> dict:
        return (await self.get_claim(account, claim)).raise_for_status().json()

    async def update_claim(self, account, claim, **body):
        stored_fields = ClaimFields.model_validate(claim).model_dump(mode="json")
        json = stored_fields | {"version": claim.version} | to_jsonable_python(body)
        return await self._client.put(f"/claims/{claim.id}", json=json, headers=account.headers)

    async def delete_claim(self, account, claim):
        return await self._client.delete(
            f"/claims/{claim.id}", params={"version": claim.version}, headers=account.headers
        )

    async def apply_action(self, account, claim, action, **body):
        return await self._client.post(
            f"/claims/{claim.id}/actions",
            json=build_action_body(claim, action, **body),
            headers=account.headers,
        )

    async def upload_document(self, account, claim, content=None, *, document_id=None):
        return await self._client.post(
            f"/claims/{claim.id}/documents",
            data={"id": str(document_id or uuid4()), "kind": "receipt"},
            files={"file": ("receipt.jpg", build_receipt() if content is None else content)},
            headers=account.headers,
        )

    async def get_document(self, account, document_id, suffix=""):
        return await self._client.get(f"/documents/{document_id}{suffix}", headers=account.headers)

    async def delete_document(self, account, document_id):
        return await self._client.delete(f"/documents/{document_id}", headers=account.headers)

    async def list_queue(self, account, **params):
        return await self._client.get("/review-queue", params=params, headers=account.headers)

    async def get_balance(self, account, **params) -> dict:
        """Return the pending and spent amounts of the newest matching allocation."""
        response = await self._client.get("/allocations", params=params, headers=account.headers)
        allocation = response.json()[0]
        return {"pending": allocation["pendingSen"], "spent": allocation["spentSen"]}


def build_action_body(claim, action, **body):
    comment = DEFAULT_COMMENT if action in ("return", "reject") else None
    return {"action": action, "version": claim.version, "comment": comment} | body
