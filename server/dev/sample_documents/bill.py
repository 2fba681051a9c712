from dataclasses import dataclass
from datetime import date

from pulih.claims.enums import ClaimCategory

# Each item's description and percentage of the total.
_ITEMS_BY_CATEGORY = {
    ClaimCategory.OUTPATIENT: (("Rundingan", 40), ("Ujian darah", 20), ("Ubat-ubatan", 40)),
    ClaimCategory.DENTAL: (("Pemeriksaan", 15), ("Cuci karang gigi", 40), ("Tampalan", 45)),
    ClaimCategory.OPTICAL: (("Ujian mata", 10), ("Bingkai", 40), ("Kanta", 50)),
    ClaimCategory.SPECIALIST: (("Rundingan pakar", 45), ("X-ray", 30), ("Ubat-ubatan", 25)),
    ClaimCategory.MEDICATION: (("Amoxicillin", 50), ("Loratadine", 30), ("Paracetamol", 20)),
}


@dataclass(frozen=True)
class Bill:
    number: str
    provider_name: str
    provider_address: str
    patient_name: str
    treatment_date: date
    category: ClaimCategory
    total_sen: int

    def list_items(self) -> list[tuple[str, int]]:
        """Split `total_sen` into items of whole ringgit; the last item takes the remainder."""
        *leading_items, (last_description, _) = _ITEMS_BY_CATEGORY[self.category]
        items = [
            (description, self.total_sen * percentage // 10_000 * 100)
            for description, percentage in leading_items
        ]
        remainder_sen = self.total_sen - sum(amount_sen for _, amount_sen in items)
        return [*items, (last_description, remainder_sen)]
