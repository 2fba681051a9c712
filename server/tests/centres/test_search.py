import pytest

from tests.support.centres import build_centre, list_centre_names

FIELD_NAMES = ("name", "lat", "lng", "address", "town", "district", "postcode", "state")
DIRECTORY = [
    ("Sentul", 3.185, 101.684, "Jalan Ipoh", "Kuala Lumpur", None, "51200", "Kuala Lumpur"),
    ("Batu", 3.2, 101.68, "Jalan Ipoh", "Kuala Lumpur", None, "51200", "Kuala Lumpur"),
    ("Ampang", 3.159, 101.712, "Jalan Perak", "Kuala Lumpur", None, "50450", "Kuala Lumpur"),
    ("Melur", 3.118, 101.622, "Taman Paramount", "Petaling Jaya", "Petaling", "47300", "Selangor"),
    ("Seroja", 3.208, 101.577, "Kampung Melayu", "Sungai Buloh", "Petaling", "47000", "Selangor"),
    ("KK Chua", 2.993, 101.789, "Bandar Teknologi", "Kajang", "Hulu Langat", "43000", "Selangor"),
    ("Meranti", 3.007, 101.713, None, "Serdang", "Petaling", "43400", "Selangor"),
    ("Padi", 5.209, 100.613, None, "Serdang", None, "09800", "Kedah"),
    ("Relau", 5.23, 100.6, None, "Serdang", None, "09800", "Kedah"),
    ("Limau", 4.598, 101.09, "Jalan Dato' Onn", "Ipoh", "Kinta", "30000", "Perak"),
    ("Belum", 5.43, 101.13, "Bukit Nasha", "Gerik", "Hulu Perak", "33300", "Perak"),
    ("Kenering", 5.3, 101.05, None, None, "Hulu Perak", "33300", "Perak"),
    ("Raban", 5.0, 100.95, None, "Lenggong", "Hulu Perak", "33400", "Perak"),
    ("Pala", 5.46, 100.3, "Tanjung Bungah", "George Town", None, "11200", "Pulau Pinang"),
    ("Kesidang", 2.38, 102.21, None, "Alor Gajah", None, "78000", "Melaka"),
    ("Lada", 1.466, 103.758, None, "Johor Bahru", None, "80000", "Johor"),
    ("Bayu", 5.984, 116.077, "Jln. Gaya", "Kota Kinabalu", None, "88000", "Sabah"),
]


@pytest.fixture(autouse=True)
async def add_directory(add_centres):
    await add_centres(
        *(build_centre(**dict(zip(FIELD_NAMES, row, strict=True))) for row in DIRECTORY)
    )


@pytest.fixture
def find_origin_name(fetch_page):
    async def find_origin_name(query):
        return list_centre_names(await fetch_page(q=query))[0]

    return find_origin_name


@pytest.mark.parametrize("query", ["43000", "43000 Kajang, Selangor Darul Ehsan"])
async def test_postcode_is_matched(find_origin_name, query):
    assert await find_origin_name(query) == "KK Chua"


@pytest.mark.parametrize(
    ("postcode", "expected_name"), [("43009", "KK Chua"), ("43499", "Meranti"), ("88999", "Bayu")]
)
async def test_unknown_postcode_falls_back_to_its_longest_prefix(
    find_origin_name, postcode, expected_name
):
    assert await find_origin_name(postcode) == expected_name


async def test_one_shared_digit_is_not_a_postcode_match(fetch_page):
    assert (await fetch_page(q="49000"))["items"] == []


async def test_town_has_priority_over_streets_named_after_it(fetch_page):
    assert list_centre_names(await fetch_page(q="Ipoh")) == ["Limau"]


async def test_state_has_priority_over_a_street_and_lists_all_its_centres(fetch_page):
    names = list_centre_names(await fetch_page(q="Perak"))

    assert names == ["Kenering", "Belum", "Raban", "Limau"]


async def test_town_has_priority_over_the_state_of_the_same_name(add_centres, fetch_page):
    await add_centres(build_centre("Kota", 2.15, 102.3, town="Melaka", state="Melaka"))

    assert list_centre_names(await fetch_page(q="Melaka")) == ["Kota"]


async def test_district_lists_its_centres_beyond_the_radius(fetch_page):
    page = await fetch_page(q="Hulu Perak")

    assert [(item["name"], round(item["distanceKm"])) for item in page["items"]] == [
        ("Kenering", 0),
        ("Belum", 17),
        ("Raban", 35),
    ]


async def test_results_include_unmatched_centres_within_the_radius(fetch_page):
    names = list_centre_names(await fetch_page(q="Kajang"))

    assert names == ["KK Chua", "Meranti", "Ampang", "Melur", "Sentul"]


async def test_town_in_two_states_starts_at_the_median_match(fetch_page):
    page = await fetch_page(q="Serdang")

    assert (page["originState"], list_centre_names(page)) == ("Kedah", ["Padi", "Relau", "Meranti"])


async def test_state_name_selects_between_towns_of_the_same_name(fetch_page):
    page = await fetch_page(q="Serdang Selangor")

    assert (page["originState"], page["items"][0]["name"]) == ("Selangor", "Meranti")


async def test_word_match_omits_matches_beyond_the_radius(fetch_page):
    names = list_centre_names(await fetch_page(q="Jalan Ipoh"))

    assert (names[0], "Limau" in names) == ("Batu", False)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("KL", "Sentul"),
        ("PJ", "Melur"),
        ("JB", "Lada"),
        ("KK", "Bayu"),
        ("Penang", "Pala"),
        ("Malacca", "Kesidang"),
        ("Sg Buloh", "Seroja"),
        ("Kg Melayu", "Seroja"),
        ("Bdr Teknologi", "KK Chua"),
        ("Tmn Paramount", "Melur"),
        ("Bkt Nasha", "Belum"),
        ("Tg Bungah", "Pala"),
        ("Jln Ipoh", "Batu"),
        ("Jalan Gaya", "Bayu"),
    ],
)
async def test_abbreviations_are_expanded(find_origin_name, query, expected_name):
    assert await find_origin_name(query) == expected_name


async def test_kk_in_a_clinic_name_is_not_kota_kinabalu(find_origin_name):
    assert await find_origin_name("KK Chua") == "KK Chua"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [(" SG.BULOH, ", "Seroja"), ("p.j.", "Melur"), ("dato onn", "Limau")],
)
async def test_case_and_punctuation_are_ignored(find_origin_name, query, expected_name):
    assert await find_origin_name(query) == expected_name


@pytest.mark.parametrize("query", ["", " %_,\x00", "Atlantis", "Kajang Sabah"])
async def test_query_without_a_match_lists_nothing(fetch_page, query):
    page = await fetch_page(q=query)

    assert page == {"items": [], "nextCursor": None, "totalCount": 0, "originState": None}


async def test_filter_does_not_move_the_origin(add_centres, fetch_page):
    await add_centres(build_centre("Panel", 2.963, 101.768, town="Bangi", is_panel=True))

    assert list_centre_names(await fetch_page(q="Kajang", isPanel=True)) == ["Panel"]


async def test_edited_centre_is_found_by_its_new_town(add_centres, find_origin_name):
    centre = build_centre("Kuda Laut", 4.4, 113.99, town="Lutong")
    await add_centres(centre)

    centre.town = "Miri"
    await add_centres(centre)

    assert await find_origin_name("Miri") == "Kuda Laut"
