"""Counts the database's work for a request, which unlike its time is the same on any machine."""

import sqlalchemy as sa

from tickwire.core.database import db


def list_queries(send_request):
    """Return the text and the parameters of each query that `send_request` causes."""
    queries = []

    def record_query(_connection, _cursor, statement, parameters, *_):
        if statement.lstrip().startswith(("SELECT", "WITH")):
            queries.append((statement, parameters))

    sa.event.listen(db.engine, "before_cursor_execute", record_query)
    try:
        assert send_request().status_code == 200
    finally:
        sa.event.remove(db.engine, "before_cursor_execute", record_query)
    assert queries, "A cache answered the request"
    return queries


def count_plan_rows(plan, table_name):
    row_count = sum(count_plan_rows(child, table_name) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == table_name:
        rows_per_loop = plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)
        row_count += rows_per_loop * plan["Actual Loops"]
    return row_count


def count_scanned_rows(model, send_request):
    """Return how many rows of `model` PostgreSQL reads for `send_request`."""
    row_count = 0
    for statement, parameters in list_queries(send_request):
        explain = f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}"
        [result] = db.session.connection().exec_driver_sql(explain, parameters).scalar_one()
        row_count += count_plan_rows(result["Plan"], model.__tablename__)
    return row_count


def clone_row(model, count, condition="true", **expressions):
    """Insert `count` copies of a row. `expressions` replace columns with SQL on the index `n`."""
    table_name = model.__tablename__
    names = [column.name for column in model.__table__.columns if not column.computed]
    values = [({"id": "gen_random_uuid()"} | expressions).get(name, name) for name in names]
    db.session.connection().exec_driver_sql(
        f"INSERT INTO {table_name} ({', '.join(names)}) SELECT {', '.join(values)} "
        f"FROM (SELECT * FROM {table_name} WHERE {condition} LIMIT 1) AS original, "
        f"generate_series(1, {count}) AS n; ANALYZE {table_name}"
    )
    db.session.commit()


def count_returned_rows(send_request):
    connection = db.session.connection()
    return sum(connection.exec_driver_sql(*query).rowcount for query in list_queries(send_request))
