"""KNET's wire formats: encrypted `trandata` and the XML of inquiries and refunds."""

import re
from collections.abc import Mapping
from urllib.parse import parse_qsl
from xml.etree import ElementTree

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.padding import PKCS7

PADDING = PKCS7(algorithms.AES128.block_size)
# A reply may have no root element, which an XML parser refuses.
XML_FIELD_PATTERN = re.compile(r"<(\w+)>([^<]*)</\1>")


def build_cipher(resource_key: str) -> Cipher[modes.CBC]:
    """Return KNET's cipher, which uses resource_key as both key and IV."""
    return Cipher(algorithms.AES128(resource_key.encode()), modes.CBC(resource_key.encode()))


def encrypt_trandata(fields: Mapping[str, str], resource_key: str) -> str:
    plaintext = "".join(f"{name}={value}&" for name, value in fields.items()).encode()
    padder, encryptor = PADDING.padder(), build_cipher(resource_key).encryptor()
    padded_text = padder.update(plaintext) + padder.finalize()
    return (encryptor.update(padded_text) + encryptor.finalize()).hex()


def decrypt_trandata(trandata: str, resource_key: str) -> dict[str, str]:
    """Return the fields of the hexadecimal trandata, or raise ValueError."""
    unpadder, decryptor = PADDING.unpadder(), build_cipher(resource_key).decryptor()
    padded_text = decryptor.update(bytes.fromhex(trandata)) + decryptor.finalize()
    return parse_form((unpadder.update(padded_text) + unpadder.finalize()).decode())


def parse_form(text: str) -> dict[str, str]:
    """Return the `name=value` pairs of text. A repeated name raises ValueError."""
    pairs = parse_qsl(text, keep_blank_values=True)
    fields = dict(pairs)
    if len(fields) != len(pairs):
        raise ValueError("a field name is repeated")
    return fields


def build_xml_request(fields: Mapping[str, str]) -> str:
    root = ElementTree.Element("request")
    for name, value in fields.items():
        ElementTree.SubElement(root, name).text = value
    return ElementTree.tostring(root, encoding="unicode")


def parse_xml_reply(text: str) -> dict[str, str]:
    return {name: value.strip() for name, value in XML_FIELD_PATTERN.findall(text)}
