from scrubset.sync.schemas import Change


def get_changed_field_names(change: Change) -> set[str]:
    """Returns the Python names of the fields that are in both `changedFields` and `data`.

    Other names are ignored, because the app can be newer or older than the server.
    """
    wire_names = set(change.changed_fields)
    fields = type(change.data).model_fields
    return {name for name in change.data.model_fields_set if fields[name].alias in wire_names}
