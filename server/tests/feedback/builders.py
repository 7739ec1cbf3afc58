from uuid import uuid4


def build_feedback(**overrides):
    return {
        "id": str(uuid4()),
        "category": "bug",
        "text": "The map shows the wrong street.",
        "includeDiagnostics": False,
        "installId": str(uuid4()),
        **overrides,
    }
