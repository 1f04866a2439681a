"""Size labels in the layouts of several countries."""

from random import Random

from training.label_reading.synthetic.printing import Row

LETTERS = ("XS", "S", "M", "L", "XL", "XXL")
FRENCH_LETTERS = ("TP", "P", "M", "G", "TG", "TTG")
SPANISH_LETTERS = ("ECH", "CH", "M", "G", "EG", "EEG")
SIZE_WORDS = ("X-SMALL", "SMALL", "Medium", "LARGE", "X-Large", "XX-LARGE")
KEYWORDS = ("SIZE", "Size:", "TAILLE", "Talla", "TG.", "Gr.", "Tam.", "Maat")
FIRST_CLOTHING_SIZES = {"eu": 34, "fr": 36, "uk": 6, "us": 2, "mex": 24, "waist": 26}
FIRST_SHOE_SIZES = {"shoe_eu": 39, "shoe_uk": 6, "shoe_us": 7, "shoe_cm": 25}
# Each layout has its accepted values. "|" separates rows or values, and ";" the cells of a row.
LAYOUTS = (
    *[("{letter}", "{letter}")] * 8,
    ("{word}", "{letter}"),
    ("{keyword} {letter}", "{letter}"),
    ("{keyword}|{eu}", "{eu}"),
    ("{keyword} {uk}", "{uk}"),
    ("{letter}/{french}", "{letter}"),
    ("{letter}/{french}/{spanish}|{chinese}", "{letter}"),
    ("{spanish}", "{spanish}"),
    ("{spanish} ({mex})", "{spanish}|{mex}"),
    ("{eu}", "{eu}"),
    ("{us}", "{us}"),
    ("T{eu}", "{eu}"),
    ("EUR;USA;MEX|{letter};{letter};{mex}", "{letter}|MEX {mex}"),
    ("EUR;USA;MEX|{eu};{us};{mex}", "EU {eu}|US {us}|MEX {mex}"),
    ("EUR {letter}|US {letter}|CA {letter}|MX {spanish}|CN {chinese}", "{letter}"),
    ("EUR;{eu}|UK;{uk}|US;{us}", "EU {eu}|UK {uk}|US {us}"),
    ("UK {uk} EUR {eu} US {us}", "EU {eu}|UK {uk}|US {us}"),
    ("{letter}|EU {eu} US {us}", "{letter}|EU {eu}|US {us}"),
    ("D;F;GB|{eu};{fr};{uk}", "DE {eu}|FR {fr}|UK {uk}"),
    ("W{waist} L{length}", "W{waist}"),
    ("W {waist};L {length}", "W{waist}"),
    ("{waist}x{length}", "W{waist}"),
    ("{waist}/{length}", "W{waist}|{waist}/{length}"),
    ("{waist}", "{waist}"),
    ("{plus}X", "{plus}X"),
    ("{us}P", "{us}P"),
    ("{age}-{next_age} YEARS|{height} cm", "{age}-{next_age} years|{height} cm"),
    ("{age} ans", "{age} ans"),
    ("{months}M", "{months}M"),
    ("US;UK;EUR;CM|{shoe_us};{shoe_uk};{shoe_eu};{shoe_cm}", "EU {shoe_eu}|UK {shoe_uk}|US {shoe_us}"),
    ("ONE SIZE", "One size"),
    ("TAILLE UNIQUE", "One size"),
    ("S/M", "S/M"),
)


def generate_size(random: Random) -> tuple[list[Row], list[str]]:
    """Return the rows of a size label and its accepted values."""
    step, age = random.randrange(len(LETTERS)), random.randint(2, 13)
    values = {
        "letter": LETTERS[step],
        "french": FRENCH_LETTERS[step],
        "spanish": SPANISH_LETTERS[step],
        "word": SIZE_WORDS[step],
        "keyword": random.choice(KEYWORDS),
        "chinese": f"{155 + 5 * step}/{80 + 4 * step}A",
        "length": random.choice((30, 32, 34)),
        "plus": random.randint(1, 3),
        "months": random.choice((3, 6, 9, 12, 18, 24)),
        "age": age,
        "next_age": age + 1,
        "height": 86 + 6 * age,
    }
    values |= {name: first + 2 * step for name, first in FIRST_CLOTHING_SIZES.items()}
    values |= {name: first + step for name, first in FIRST_SHOE_SIZES.items()}
    text, accepted_values = (template.format(**values) for template in random.choice(LAYOUTS))
    relative_height = 1.0 if ";" in text else random.uniform(0.9, 1.8)
    return [Row(row.split(";"), relative_height) for row in text.split("|")], accepted_values.split("|")
