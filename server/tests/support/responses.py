def get_error(response):
    """Return the status and the error code, for one assertion on both."""
    return response.status_code, response.json().get("code")


def list_invalid_fields(response):
    return [field_error["field"] for field_error in response.json()["fieldErrors"]]
