from ai.text.templates import has_all_values
from ai.text.wording import Wording

MAX_HASHTAG_COUNT = 5
# Nobody types a longer hashtag into a search.
MAX_HASHTAG_LENGTH = 22


def write_hashtags(templates: list[str], wording: Wording) -> list[str]:
    """Return the first distinct hashtags whose facts are all known, in lower case and without "#"."""
    phrases = (wording.render_template(template) for template in templates if has_all_values(template, wording.values))
    hashtags = dict.fromkeys("".join(filter(str.isalnum, phrase.lower())) for phrase in phrases)
    return [hashtag for hashtag in hashtags if len(hashtag) <= MAX_HASHTAG_LENGTH][:MAX_HASHTAG_COUNT]
