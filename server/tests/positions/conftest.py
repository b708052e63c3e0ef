from tests.funds.conftest import create_trader, extend_sweep_deadline, set_fault, trader

__all__ = ["create_trader", "extend_sweep_deadline", "set_fault", "trader"]
