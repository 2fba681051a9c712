import type {
  Allocation,
  Centre,
  Claim,
  ClaimAction,
  ClaimDocument,
  ClaimEvent,
  ClaimStatus,
  Dependant,
  Notification,
  Profile,
  ReviewQueueItem,
} from '~/store/api';
import { getMalaysiaDate, getYear } from '~/utils/dates';

export const FIXTURE_PASSWORD = 'canned-api-password';
export const FIXTURE_REFERENCE_NO = 'MC-2027-000148';

const MEMBER_ID = 'member-aisyah';
const OWNER_ACTIONS: Partial<Record<ClaimStatus, ClaimAction[]>> = {
  draft: ['submit'],
  submitted: ['cancel'],
  returned: ['submit'],
};

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null } {
  return { items, nextCursor };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-aisyah',
    name: 'Nur Aisyah binti Rahman',
    email: 'aisyah@contoh.example',
    roles: ['member'],
    locale: 'en',
    pushEnabled: true,
    organisationName: 'Contoh Berhad',
    member: {
      id: MEMBER_ID,
      memberNo: 'S10482',
      staffCategory: 'Executive',
      cardValidYear: getYear(getMalaysiaDate()),
      cardVerificationCode: 'K7M29QXA4TWD',
      cardUrl: 'https://pulih.contoh.example/cards/S10482?verificationCode=K7M29QXA4TWD',
    },
    dependants: [],
    ...overrides,
  };
}

export function buildDependant(overrides: Partial<Dependant> = {}): Dependant {
  return {
    id: createId('dependant'),
    name: 'Adam bin Hafiz',
    relation: 'child',
    birthDate: '2015-04-03',
    coverageEndDate: null,
    ...overrides,
  };
}

/** RM1,000 for the current year. `availableSen` follows from the other amounts. */
export function buildAllocation(overrides: Partial<Allocation> = {}): Allocation {
  const { limitSen = 100_000, spentSen = 0, pendingSen = 0 } = overrides;
  const availableSen = limitSen - spentSen - pendingSen;
  const year = getYear(getMalaysiaDate());
  return { year, limitSen, spentSen, pendingSen, availableSen, ...overrides };
}

export function buildClaimDocument(overrides: Partial<ClaimDocument> = {}): ClaimDocument {
  return {
    id: createId('document'),
    claimId: createId('claim'),
    kind: 'receipt',
    mime: 'image/jpeg',
    bytes: 240_000,
    pageCount: 1,
    uploadedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildClaimEvent(overrides: Partial<ClaimEvent> = {}): ClaimEvent {
  return {
    id: createId('event'),
    fromStatus: 'draft',
    toStatus: 'submitted',
    actorRole: 'member',
    comment: null,
    at: new Date().toISOString(),
    ...overrides,
  };
}

/** A submitted RM150 claim of today, as its owner reads it. */
export function buildClaim(overrides: Partial<Claim> = {}): Claim {
  const { id = createId('claim'), status = 'submitted' } = overrides;
  const { treatmentDate = getMalaysiaDate() } = overrides;
  const now = new Date().toISOString();
  const isDraft = status === 'draft';
  return {
    id,
    memberId: MEMBER_ID,
    referenceNo: isDraft ? null : FIXTURE_REFERENCE_NO,
    status,
    version: isDraft ? 1 : 2,
    year: getYear(treatmentDate),
    patientId: null,
    patientName: null,
    patient: null,
    treatmentDate,
    providerName: 'Klinik Seri Mawar',
    providerAddress: '12 Jalan Reko, 43000 Kajang',
    category: 'outpatient',
    claimedSen: 15_000,
    approvedSen: null,
    notes: null,
    createdAt: now,
    submittedAt: isDraft ? null : now,
    updatedAt: now,
    paidOn: null,
    documents: [buildClaimDocument({ claimId: id })],
    events: isDraft ? [] : [buildClaimEvent()],
    allowedActions: OWNER_ACTIONS[status] ?? [],
    member: null,
    availableSen: null,
    reviewRestriction: null,
    possibleDuplicates: [],
    resubmission: null,
    ...overrides,
  };
}

export function buildReviewQueueItem(overrides: Partial<ReviewQueueItem> = {}): ReviewQueueItem {
  return {
    id: createId('claim'),
    referenceNo: FIXTURE_REFERENCE_NO,
    status: 'submitted',
    memberName: 'Tan Wei Ming',
    category: 'outpatient',
    treatmentDate: getMalaysiaDate(),
    claimedSen: 15_000,
    submittedAt: new Date().toISOString(),
    isResubmitted: false,
    isPossibleDuplicate: false,
    reviewRestriction: null,
    ...overrides,
  };
}

export function buildCentre(overrides: Partial<Centre> = {}): Centre {
  return {
    id: createId('centre'),
    name: 'Poliklinik Aman',
    type: 'clinic',
    isPanel: true,
    lat: 2.993,
    lng: 101.788,
    address: '5 Jalan Besar',
    town: 'Kajang',
    postcode: '43000',
    state: 'Selangor',
    phone: '03-8000 0000',
    hours: '24 hours',
    distanceKm: 0.8,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: createId('notification'),
    notificationType: 'status_change',
    audience: 'member',
    claimId: createId('claim'),
    referenceNo: FIXTURE_REFERENCE_NO,
    toStatus: 'submitted',
    providerName: 'Klinik Seri Mawar',
    claimedSen: 15_000,
    approvedSen: null,
    comment: null,
    read: false,
    at: new Date().toISOString(),
    ...overrides,
  };
}
