"""The error that every field rule raises."""


class FieldError(ValueError):
    """A value breaks a rule. `translation_key` and `parameters` select the message for users."""

    def __init__(self, translation_key: str, **parameters: str | int) -> None:
        super().__init__(f"invalid value: rule={translation_key}, parameters={parameters}")
        self.translation_key = translation_key
        self.parameters = parameters
