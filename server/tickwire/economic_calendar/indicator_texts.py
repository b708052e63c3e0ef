"""What each indicator of `indicators.py` measures."""

from flask_babel import lazy_gettext

TEXTS_BY_INDICATOR = {
    "policy_rate": lazy_gettext(
        "The interest rate that the central bank sets. A higher rate than expected usually lifts "
        "the currency."
    ),
    "policy_statement": lazy_gettext(
        "The central bank explains its decision. Traders read it for hints about the next move in"
        " rates."
    ),
    "press_conference": lazy_gettext(
        "Officials answer questions about policy. Unscripted answers can move prices throughout."
    ),
    "payrolls": lazy_gettext(
        "Jobs added or lost outside farming. It is a leading guide to the economy and to interest"
        " rates."
    ),
    "cpi": lazy_gettext(
        "The change in the prices that households pay. Higher inflation makes higher interest "
        "rates more likely."
    ),
    "core_cpi": lazy_gettext(
        "Consumer prices without the most volatile items, such as energy. It shows the trend that"
        " central banks watch."
    ),
    "gdp": lazy_gettext(
        "The change in the value of everything that the economy produces. It is the broadest "
        "measure of growth."
    ),
    "employment": lazy_gettext(
        "The change in the number of people in work. More jobs tend to mean more spending."
    ),
    "pce": lazy_gettext(
        "The change in the prices of what consumers buy. It is the Federal Reserve’s preferred "
        "measure of inflation."
    ),
    "retail_sales": lazy_gettext(
        "The change in what shops sold. It is an early reading of consumer spending."
    ),
    "core_retail_sales": lazy_gettext(
        "Retail sales without cars or fuel, which swing widely. It shows the trend in spending."
    ),
    "unemployment": lazy_gettext(
        "The share of the labour force that has no job and is looking for one. Lower is stronger."
    ),
    "wages": lazy_gettext(
        "The change in what employees are paid. Fast growth in pay can feed inflation."
    ),
    "minutes": lazy_gettext(
        "The record of the central bank’s last meeting. It shows how divided its members were."
    ),
    "manufacturing_pmi": lazy_gettext(
        "A survey of factories’ purchasing managers. Above 50 means growth; below 50, contraction."
    ),
    "services_pmi": lazy_gettext(
        "A survey of service companies’ purchasing managers. Above 50 means growth; below 50, "
        "contraction."
    ),
    "adp": lazy_gettext(
        "A private estimate of the jobs that companies added. It often differs from the official "
        "count."
    ),
    "ppi": lazy_gettext(
        "The change in the prices that producers charge. It can reach consumer prices later."
    ),
    "jobless_claims": lazy_gettext(
        "People who claim unemployment benefits. Fewer claims point to a stronger job market."
    ),
    "job_openings": lazy_gettext(
        "The jobs that employers are trying to fill. It shows the demand for workers."
    ),
    "durable_goods": lazy_gettext(
        "New orders for goods that last years, such as machines. It hints at business investment."
    ),
    "consumer_confidence": lazy_gettext(
        "A survey of how households see their finances and the economy. Confident households "
        "spend more."
    ),
    "business_confidence": lazy_gettext(
        "A survey of how companies see current and future business. It tends to turn before "
        "growth does."
    ),
    "economic_sentiment": lazy_gettext(
        "A survey of expectations for the economy in the coming months. Higher means more optimism."
    ),
    "industrial_production": lazy_gettext(
        "The change in the output of industry. It follows the business cycle closely."
    ),
    "factory_orders": lazy_gettext(
        "The change in new orders with manufacturers. Orders today are output in the coming months."
    ),
    "trade_balance": lazy_gettext(
        "Exports less imports. A surplus adds to the demand for the currency."
    ),
    "current_account": lazy_gettext(
        "The balance of trade, income and transfers with other countries. A deficit needs money "
        "from abroad."
    ),
    "housing_starts": lazy_gettext(
        "New buildings that were approved or begun. Building responds early to interest rates."
    ),
    "home_sales": lazy_gettext(
        "The homes that were sold. It reflects mortgage rates and households’ confidence."
    ),
    "oil_inventories": lazy_gettext(
        "The weekly change in stored crude oil. It moves the price of oil, and with it the "
        "Canadian dollar."
    ),
}
