from pulih.schemas import ApiModel


class AllocationResponse(ApiModel):
    year: int
    limit_sen: int
    spent_sen: int
    pending_sen: int
    available_sen: int
