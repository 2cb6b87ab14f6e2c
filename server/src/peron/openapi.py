"""`python -m peron.openapi` prints the OpenAPI document. It needs no settings."""

import json

from peron.main import create_base_app

if __name__ == "__main__":
    print(json.dumps(create_base_app().openapi(), indent=2))
