"""Train the cut-out classifier. Start it with `torchrun --nproc-per-node CORES -m training.network.cutout.train`."""

from pathlib import Path

import cv2
from numpy.random import Generator

from ai.taxonomy import View
from training.network.arguments import create_argument_parser, load_sources
from training.network.batches import collate_samples
from training.network.cutout.model import CutoutClassifier
from training.network.losses import compute_class_losses
from training.network.optimization import StepLosses, Trainer, join_process_group
from training.network.sources import Garment
from training.network.stages import BatchKind
from training.network.synthesis import camera
from training.network.synthesis.garments import GarmentSampler
from training.network.synthesis.lookalikes import create_lookalike
from training.network.synthesis.samples import Sample
from training.network.synthesis.shadows import add_photographer_shadow

PHOTO_SIZE = (256, 320)
BATCH_SIZE = 24
LOOKALIKE_RATE = 0.35


def render_sample(rng: Generator, garment: Garment) -> Sample:
    """The classifier does not see the background, so none is rendered."""
    if rng.random() < LOOKALIKE_RATE:
        garment = create_lookalike(rng, garment)
    transform = camera.frame_cutout(rng, garment.mask, PHOTO_SIZE)
    pixels, mask = (
        camera.warp_image(garment.pixels, transform, PHOTO_SIZE),
        cv2.warpAffine(garment.mask, transform, PHOTO_SIZE),
    )
    if rng.random() < 0.2:
        pixels = add_photographer_shadow(rng, pixels)
    pixels = camera.apply_sensor(rng, camera.apply_lighting(rng, pixels, is_close_up=False))
    return Sample(pixels, mask, View.WHOLE, garment.attributes)


def generate_losses(rng: Generator, sampler: GarmentSampler, model: CutoutClassifier, trainer: Trainer) -> StepLosses:
    while True:
        samples = [render_sample(rng, garment) for garment in sampler.sample_garments(rng, BATCH_SIZE)]
        batch = collate_samples(BatchKind.FIRST_PASS, samples, list(range(BATCH_SIZE)))
        model.encoder.schedule_slow_layers(trainer.step_count)
        yield {"category": compute_class_losses(model(batch.images, batch.masks), batch.category).mean()}


def main() -> None:
    parser = create_argument_parser(__doc__, learning_rate=1e-3)
    parser.add_argument("--imagenet-checkpoint", type=Path, required=True)
    arguments = parser.parse_args()
    with join_process_group(arguments.seed) as rng:
        model, sampler = CutoutClassifier(), GarmentSampler(load_sources(arguments))
        model.encoder.load_imagenet_parameters(arguments.imagenet_checkpoint)
        trainer = Trainer(model, arguments, learning_rate_ratios={"encoder": 0.45})
        trainer.train_model(generate_losses(rng, sampler, model, trainer))


if __name__ == "__main__":
    main()
