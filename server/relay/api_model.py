"""The base class of every JSON message."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        # Validation errors can reach a log, and the input can contain a title or a token.
        hide_input_in_errors=True,
    )
