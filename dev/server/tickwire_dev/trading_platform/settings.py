from typing import Any

from tickwire_dev.contract_blueprint import TOKEN
from tickwire_dev.environment import DevEnvironment

RISK_WARNINGS = {
    "en": "Leveraged products carry a high risk of losing money rapidly.",
    "zh": "杠杆产品存在迅速亏损的高风险。",
    "ar": "تنطوي المنتجات ذات الرافعة المالية على مخاطر عالية لخسارة الأموال بسرعة.",
    "id": "Produk dengan leverage berisiko tinggi menyebabkan kerugian dengan cepat.",
    "cs": "Pákové produkty s sebou nesou vysoké riziko rychlé ztráty peněz.",
    "fr": "Les produits à effet de levier présentent un risque élevé de perte rapide en capital.",
    "pl": "Produkty z dźwignią wiążą się z dużym ryzykiem szybkiej utraty środków.",
    "es": "Los productos apalancados conllevan un riesgo elevado de perder dinero rápidamente.",
    "it": "I prodotti a leva comportano un rischio elevato di perdere denaro rapidamente.",
    "ko": "레버리지 상품은 단기간에 손실이 발생할 위험이 높습니다.",
    "ms": "Produk berleveraj membawa risiko tinggi kehilangan wang dengan cepat.",
    "th": "ผลิตภัณฑ์ที่มีเลเวอเรจมีความเสี่ยงสูงที่จะสูญเสียเงินอย่างรวดเร็ว",
}


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "trading_platform_url": f"{environment.stand_in_url}/trading-platform/v1",
        "trading_platform_token": TOKEN,
        "risk_warnings": RISK_WARNINGS,
    }
