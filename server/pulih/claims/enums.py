from enum import StrEnum


class ClaimCategory(StrEnum):
    OUTPATIENT = "outpatient"
    DENTAL = "dental"
    OPTICAL = "optical"
    SPECIALIST = "specialist"
    MEDICATION = "medication"


class ClaimAction(StrEnum):
    SUBMIT = "submit"
    CANCEL = "cancel"
    VERIFY = "verify"
    RETURN = "return"
    REJECT = "reject"
    APPROVE = "approve"


class DocumentKind(StrEnum):
    RECEIPT = "receipt"
    SUPPORT = "support"


class ReviewStep(StrEnum):
    VERIFY = "verify"
    APPROVE = "approve"


class ReviewRestriction(StrEnum):
    OWN_CLAIM = "own_claim"
    VERIFIED_BY_CALLER = "verified_by_caller"


class DuplicateReason(StrEnum):
    SAME_RECEIPT = "same_receipt"
    SAME_TREATMENT = "same_treatment"
