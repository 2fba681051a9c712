from pulih.centres.models import CentreType, TreatmentCentre


def build_centre(name, lat=3.1579, lng=101.7116, **fields):
    return TreatmentCentre(name=name, lat=lat, lng=lng, **{"type": CentreType.CLINIC} | fields)


def list_centre_names(page):
    return [centre["name"] for centre in page["items"]]
