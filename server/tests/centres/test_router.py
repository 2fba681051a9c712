import pytest

from pulih.centres.models import CentreType
from tests.support.centres import build_centre, list_centre_names
from tests.support.responses import get_error

POSITION = {"lat": 3.0, "lng": 101.0}


async def test_centre_is_returned_with_its_great_circle_distance(add_centres, fetch_page):
    centre = build_centre("Klinik A", 3.1, 101.1, is_panel=True, town="Klang", phone="03-0000 0101")
    await add_centres(centre)

    assert await fetch_page(**POSITION) == {
        "items": [
            {
                "id": str(centre.id),
                "name": "Klinik A",
                "type": "clinic",
                "isPanel": True,
                "lat": 3.1,
                "lng": 101.1,
                "address": None,
                "town": "Klang",
                "postcode": None,
                "state": None,
                "phone": "03-0000 0101",
                "hours": None,
                "distanceKm": pytest.approx(15.714, abs=0.001),
            }
        ],
        "nextCursor": None,
        "totalCount": 1,
        "originState": None,
    }


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({}, ["1 km south", "24.9 km east"]),
        ({"radius": 5}, ["1 km south"]),
        ({"radius": 40}, ["1 km south", "24.9 km east", "25.1 km north", "31 km north-east"]),
    ],
)
async def test_centres_within_the_radius_are_listed_nearest_first(
    add_centres, fetch_page, parameters, expected_names
):
    await add_centres(
        build_centre("31 km north-east", 3.2, 101.2),
        build_centre("25.1 km north", 3.2257, 101.0),
        build_centre("24.9 km east", 3.0, 101.2243),
        build_centre("1 km south", 2.991, 101.0),
    )

    assert list_centre_names(await fetch_page(**POSITION, **parameters)) == expected_names


@pytest.mark.parametrize(("lat", "lng"), [(5, 107), (90, 180), (-3, -79)])
async def test_remote_position_has_no_centres(add_centres, fetch_page, lat, lng):
    await add_centres(build_centre("Klinik A", **POSITION))

    page = await fetch_page(lat=lat, lng=lng)

    assert (page["items"], page["totalCount"]) == ([], 0)


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"type": "dental"}, ["Panel dental", "Other dental"]),
        ({"isPanel": True}, ["Panel clinic", "Panel dental"]),
        ({"type": "dental", "isPanel": False}, ["Other dental"]),
    ],
)
async def test_filters_select_type_and_panel(add_centres, fetch_page, filters, expected_names):
    await add_centres(
        build_centre("Panel clinic", 3.01, 101, is_panel=True),
        build_centre("Panel dental", 3.02, 101, is_panel=True, type=CentreType.DENTAL),
        build_centre("Other dental", 3.03, 101, type=CentreType.DENTAL),
    )

    assert list_centre_names(await fetch_page(**POSITION, **filters)) == expected_names


async def test_pages_cover_equidistant_centres_once(add_centres, fetch_page):
    await add_centres(*(build_centre(name, 3.0123, 101.0456) for name in "ABCDE"))

    first_page = await fetch_page(**POSITION, limit=3)
    second_page = await fetch_page(**POSITION, limit=3, cursor=first_page["nextCursor"])

    assert sorted(list_centre_names(first_page) + list_centre_names(second_page)) == list("ABCDE")
    assert (second_page["totalCount"], second_page["nextCursor"]) == (5, None)


@pytest.mark.parametrize(
    "query_string",
    [
        "",
        "lat=3",
        "lat=3&lng=101&q=Ipoh",
        "lat=nan&lng=101",
        "lat=91&lng=101",
        "lat=3&lng=101&radius=0",
        "lat=3&lng=101&cursor=abc",
    ],
)
async def test_invalid_parameters_are_refused(client, member, query_string):
    response = await client.get(f"/centres?{query_string}", headers=member.headers)

    assert get_error(response) == (422, "validation_failed")


async def test_request_without_a_token_is_refused(client):
    assert (await client.get("/centres?q=Ipoh")).status_code == 401
