from collections.abc import Sequence

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression

from ai.replies.features import extract_features, is_word_pair
from ai.replies.model import Target, TextClassifier
from training.replies.examples import Example, augment_examples

# Every message has several variants, so a rarer feature comes only from a generated typo or filler.
MIN_FEATURE_COUNT = 3
INVERSE_REGULARISATION = 3
# Most word pairs occur in one message only, and at full scale they outweigh the words.
WORD_PAIR_SCALE = 0.5


def fit_classifier(message_examples: Sequence[Example], target: Target) -> TextClassifier:
    examples = augment_examples(message_examples)
    texts = [example.text for example in examples]
    vectorizer = TfidfVectorizer(analyzer=extract_features, min_df=MIN_FEATURE_COUNT).fit(texts)
    vectorizer.idf_ *= [WORD_PAIR_SCALE if is_word_pair(name) else 1 for name in vectorizer.get_feature_names_out()]
    # Without an intercept, a text with no known feature gets no likely label.
    regression = LogisticRegression(C=INVERSE_REGULARISATION, fit_intercept=False)
    regression.fit(vectorizer.transform(texts), [str(getattr(example, target)) for example in examples])
    return TextClassifier(regression.classes_.tolist(), vectorizer.vocabulary_, vectorizer.idf_, regression.coef_.T)
