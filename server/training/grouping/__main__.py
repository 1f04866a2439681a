"""Fit the grouping parameters on labelled sellers' photos, and write ai/grouping/parameters.json."""

from ai.grouping.parameters import PARAMETERS_PATH
from evaluation.arrangements import pack_batches
from evaluation.seller_photos import create_argument_parser, load_garments
from training.grouping.fit import fit_parameters


def main() -> None:
    arguments = create_argument_parser(__doc__).parse_args()
    parameters = fit_parameters(pack_batches(load_garments(arguments.data_directory, arguments.cache_directory)))
    PARAMETERS_PATH.write_text(parameters.model_dump_json(indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
