"""Page content: English in UEB Grade 1, and random cells."""

import re

from numpy.random import Generator

from training.arrays import sample_item

BLANK_CELL = "\u2800"
CELL_BY_CHARACTER = dict(
    zip(
        "abcdefghijklmnopqrstuvwxyz1234567890,.!?'-: ^#",
        f"⠁⠃⠉⠙⠑⠋⠛⠓⠊⠚⠅⠇⠍⠝⠕⠏⠟⠗⠎⠞⠥⠧⠺⠭⠽⠵⠁⠃⠉⠙⠑⠋⠛⠓⠊⠚⠂⠲⠖⠦⠄⠤⠒{BLANK_CELL}⠠⠼",
        strict=True,
    )
)
WORDS = """
the the the the and and of of to to a a in is it was for on are with as at be this have from or
one had by but not what all were we when your can said there use each which she do how their if
will up other about out many then them these so some her would make like him into time has look two
more write go see number way could people my than first water been call who now find long down day
did get come made may part school teacher garden window letter quick brown fox jumps over lazy dog
kitchen yellow Monday Friday July river bread music family morning evening story little before
after again every never happy quiet zebra box friend it's don't well-known I
""".split()  # noqa: SIM905


def encode_text(text: str) -> str:
    """Encode letters, single capitals, whole numbers and basic punctuation as Unicode Braille."""
    text = re.sub(r"\d+", lambda match: "#" + match[0], text)
    text = re.sub(r"[A-Z]", lambda match: "^" + match[0].lower(), text)
    return "".join(CELL_BY_CHARACTER.get(character, character) for character in text)


def sample_sentence(rng: Generator) -> list[str]:
    words = [
        str(rng.integers(1, 2000)) if rng.random() < 0.05 else sample_item(rng, WORDS)
        for _ in range(rng.integers(3, 12))
    ]
    words[0] = words[0].capitalize()
    if rng.random() < 0.3:
        words[len(words) // 2] += ","
    words[-1] += "...!?"[rng.integers(5)]
    return words


def sample_english(rng: Generator, line_count: int, column_count: int) -> str:
    """Return `line_count` lines of random sentences, each at most `column_count` cells long."""
    lines = [""]
    while len(lines) <= line_count:
        for word in sample_sentence(rng):
            extended_line = f"{lines[-1]} {word}".strip()
            if len(encode_text(extended_line)) <= column_count:
                lines[-1] = extended_line
            else:
                lines.append(word)
    return "\n".join(lines[:line_count])


def sample_random_cells(rng: Generator, line_count: int, column_count: int) -> str:
    """Return Unicode Braille with no spelling, from nearly blank to nearly full."""
    shape = (line_count, column_count)
    cells = rng.integers(1, 64, shape)
    cells[rng.random(shape) < rng.choice([0.02, 0.02, 0.4])] = 63
    cells[rng.random(shape) < rng.choice([0.1, 0.15, 0.2, 0.5, 0.85])] = 0
    cells[rng.random(line_count) < rng.choice([0, 0, 0.5])] = 0
    return "\n".join("".join(chr(ord(BLANK_CELL) + dots) for dots in line) for line in cells)
