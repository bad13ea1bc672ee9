from uuid import UUID, uuid4

TIMESTAMP = "2027-03-01T10:00:00.000Z"
LATER_TIMESTAMP = "2027-03-01T11:00:00.000Z"


def build_id(number):
    return str(UUID(int=number))


def build_version(record_type):
    return {
        "type": record_type,
        "id": str(uuid4()),
        "updatedAt": TIMESTAMP,
        "revisionId": str(uuid4()),
    }


def build_task(**overrides):
    return build_version("task") | {
        "deleted": False,
        "title": "Water the plants",
        "notes": None,
        "categoryId": None,
        "dueDate": "2027-03-01",
        "dueTime": None,
        "recurrence": "none",
        "weekdays": [],
        "previousSchedules": [],
        "repeatEndDate": None,
        "completedAt": None,
        "createdAt": TIMESTAMP,
        "editedAt": TIMESTAMP,
        "completionUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_category(**overrides):
    return build_version("category") | {
        "deleted": False,
        "name": "Work",
        "colorHex": "#2E7D32",
        "sortOrder": 0,
        "createdAt": TIMESTAMP,
        **overrides,
    }


def build_subtask(**overrides):
    return build_version("subtask") | {
        "deleted": False,
        "taskId": build_id(1),
        "title": "Fill the can",
        "done": False,
        "sortOrder": 0,
        "editedAt": TIMESTAMP,
        "completionUpdatedAt": TIMESTAMP,
        **overrides,
    }


def build_occurrence(**overrides):
    return build_version("occurrence") | {
        "deleted": False,
        "taskId": build_id(1),
        "date": "2027-03-01",
        "status": "done",
        "at": TIMESTAMP,
        **overrides,
    }


def build_subtask_occurrence():
    return build_version("subtaskOccurrence") | {
        "deleted": False,
        "subtaskId": build_id(2),
        "date": "2027-03-01",
        "at": TIMESTAMP,
    }


def build_marker(record):
    version = {name: record[name] for name in ("id", "updatedAt", "revisionId")}
    return version | {"type": "deletionMarker", "recordType": record["type"]}


def build_large_batch():
    """Return about 360 KB of tasks, so that two batches fit neither one page nor one batch."""
    return [build_task(notes="n" * 2000) for _ in range(150)]
