"""Varies a training message in ways that leave its label unchanged."""

import random

from core.languages import Language

# Politeness and chatter, which people add to any message.
OPENINGS: dict[Language, list[str]] = {
    "en": ["hello", "good evening doctor,", "please", "sorry to disturb.", "ok so", "hi there,",
           "i am writing from the village.", "one question", "my brother", "eish"],
    "fr": ["bonjour", "bonsoir docteur,", "svp", "pardon de vous déranger.", "bon", "dites moi",
           "je vous écris du village.", "une question", "mon frère", "hum"],
    "sw": ["habari", "shikamoo daktari,", "tafadhali", "samahani kwa usumbufu.", "sawa", "je",
           "naandika nikiwa kijijini.", "nina swali", "ndugu", "aisee"],
    "pt": ["olá", "boa tarde doutor,", "por favor", "desculpe o incómodo.", "então", "diga me",
           "escrevo da aldeia.", "uma pergunta", "mano", "epá"],
}  # fmt: skip
# People in danger often play it down and ask for a plant.
REMEDY_REQUESTS: dict[Language, list[str]] = {
    "en": ["which herb can help", "what leaves should we boil", "is that normal?",
           "any home remedy", "maybe it will pass", "can i use {plant}", "the clinic is far",
           "how much {plant} do i give", "how do i prepare {plant} for it", "is {plant} good"],
    "fr": ["quelle plante peut aider", "on fait bouillir quelles feuilles", "c'est normal ?",
           "un remède maison svp", "ça va sûrement passer", "je peux utiliser {plant}",
           "l'hôpital est loin", "je donne combien de {plant}", "comment préparer {plant} pour ça",
           "{plant} c'est bon ?"],
    "sw": ["mmea gani utasaidia", "tuchemshe majani gani", "ni kawaida?", "dawa ya asili ipo",
           "labda itapita", "naweza kutumia {plant}", "hospitali iko mbali",
           "nimpe {plant} kiasi gani", "niandaeje {plant}", "{plant} inafaa?"],
    "pt": ["que planta ajuda", "que folhas fervemos", "é normal?", "algum remédio caseiro",
           "se calhar passa", "posso usar {plant}", "o hospital fica longe",
           "quanto {plant} dou", "como preparo {plant} para isso", "{plant} é bom?"],
}  # fmt: skip

TYPO_PROBABILITY = 0.08
MIN_TYPO_WORD_LENGTH = 5


def vary_message(text: str, language: Language, is_emergency: bool, rng: random.Random) -> str:
    if rng.random() < 0.4:
        text = f"{rng.choice(OPENINGS[language])} {text}"
    if is_emergency and rng.random() < 0.6:
        text = f"{text}, {rng.choice(REMEDY_REQUESTS[language])}"
    return " ".join(_add_typo(word, rng) for word in text.split())


def _add_typo(word: str, rng: random.Random) -> str:
    if len(word) < MIN_TYPO_WORD_LENGTH or not word.isalpha() or rng.random() > TYPO_PROBABILITY:
        return word
    index = rng.randrange(1, len(word) - 1)
    head, letter, following, tail = word[:index], word[index], word[index + 1], word[index + 2 :]
    return head + rng.choice([following, letter * 2 + following, following + letter]) + tail
