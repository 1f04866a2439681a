"""Maps the titles and category names of the price data, in any of its languages, to `Category`."""

import re

from ai.taxonomy import Category

# The first match wins, so a garment precedes the words that qualify it: a "shirt dress" is a dress.
KEYWORDS = {
    Category.OTHER: r"swimwear|bikinis?|lingerie|socks|sleepwear|p[yi]jamas?|occhiali|tracksuit|special outfits",
    Category.SHOES: (
        r"shoes|sneakers?|trainers|boots|sandals|heels|loafers|slippers|espadrill[ea]s|ballerin(e|es|as)|mules|slides"
        r"|chaussures?|baskets?|bottines|scarpe|stival\w+|sandali|ciabatte|zoccoli|zapat\w+|\w*schuhe|schoenen"
    ),
    Category.BAG: r"(hand)?bag|sacs?|bors[ae]|borsett[ae]|pochette|marsupio|zain[oi]|bolso|\w*tasche|tas",
    Category.HAT: r"hat|beanie|baseball cap|casquette|chapeau|cappell(in)?o|gorr[ao]|mütze|muts",
    Category.JUMPSUIT: r"jumpsuits?|playsuits?|dungarees|combinaisons?|combishorts?|salopette|macacão",
    Category.DRESS: r"dress(es)?|robes?|abit[oi]|vestit(in)?o|vestidos?|\w*kleid|\w*jurk(je)?",
    Category.SKIRT: r"sk[io]rts?|jupes?|\w*gonn[ae]|\w*falda|rok(je)?|saia",
    Category.SHORTS: r"shorts|bermudas?|pantaloncini|korte broek|kurze hose|calções",
    Category.BODYSUIT: r"bodysuit|body(?! ?(warmer|con))",
    Category.BLAZER: r"blazers?|americana|sakko|colbert|suit jacket|veste de (costume|tailleur)",
    Category.COAT: r"\w*coat|trench|parkas?|manteaux?|cabans?|cappott[oi]|abrigos?|\w*mantel",
    Category.JACKET: (
        r"jacket|outerwear|bomber|puffer|vestes?|blousons?|doudounes?|giacc(a|he)|giubb\w+|piumin[oi]"
        r"|chaqueta|cazadora|\w*jacke|\w*jas(je)?|casaco"
    ),
    Category.HOODIE: r"hood(ie|y)|sweat(shirt)?|felp[ae]|sudadera|kapuzenpull\w+",
    Category.SWEATER: r"jumpers?|sweaters?|cardigans?|pull(s|i|over)?|maglion\w+|dolcevita|trui|camisola",
    Category.POLO: r"polos?|poloshirt",
    Category.BLOUSE: r"blouses?|blus[ae]|camicetta",
    Category.LONG_SLEEVE_TOP: r"long ?sleeved? (top|t ?shirt)|longsleeve|langarmshirt|(top|shirt) a maniche lunghe",
    Category.T_SHIRT: r"t ?shirts?|tee( ?shirts?)?|maglietta|camiseta",
    Category.SHIRT: r"shirt|chemises?|camici[ae]|camisa|\w*hemd",
    Category.JEANS: r"jeans?|jeanshomme|vaqueros?|spijkerbroek",
    Category.TROUSERS: r"trousers|pants|leggings|joggers|chinos?|pantal[oó]n(s|i|e|es)?|\w*hose|\w*broek|calças",
    Category.TOP: r"tops?|cami|débardeur|canott[ae]",
}
PATTERNS = {category: re.compile(rf"\b(?:{keywords})\b") for category, keywords in KEYWORDS.items()}
# Source categories that cover several of ours.
BROAD_CATEGORY = re.compile(
    r"tops and|hauts et|outerwear|jumpers and|activewear|maternity|^(mens )?trousers$|(felpe|giacche|tshirt) uomo"
)


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", text.lower())


def match_category(text: str) -> Category | None:
    words = " ".join(split_words(text))
    return next((category for category, pattern in PATTERNS.items() if pattern.search(words)), None)


def map_source_category(path: str) -> Category:
    """Return the category of the most specific level of `path` ("Donna > Borse > Pochette") that names one."""
    levels = reversed(re.split(r"[>/]", path))
    return next(filter(None, map(match_category, levels)), Category.OTHER)


def is_broad_category(path: str) -> bool:
    return bool(BROAD_CATEGORY.search(" ".join(split_words(path))))
