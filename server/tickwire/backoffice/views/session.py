from http import HTTPStatus

from flask import flash, g, make_response, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import HiddenField
from wtforms.validators import DataRequired, Length

from tickwire.auth.rate_limits import limit_sign_in
from tickwire.backoffice import security, staff
from tickwire.backoffice.audit_guard import allow_unaudited_commits
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.settings import BackOfficeSettings
from tickwire.backoffice.views.base import ConsoleView
from tickwire.core.context import get_settings
from tickwire.gateways.identity_verifier import GoogleSettings


class SignInForm(ConsoleForm):
    id_token = HiddenField(validators=[DataRequired(), Length(max=8000)])


def get_next_path() -> str:
    """Return the `next` parameter only if it is a path of the console."""
    next_path = request.args.get("next", "")
    is_console_path = next_path.startswith(f"{security.BASE_PATH}/") and next_path.isprintable()
    return next_path if is_console_path else url_for("backoffice_overview.show_overview")


class SessionView(ConsoleView):
    slug = "session"
    title = "Sign in"
    icon = "lock"

    def is_accessible(self) -> bool:
        return True

    def is_visible(self) -> bool:
        return False

    @expose("/", methods=("GET", "POST"))
    def sign_in(self) -> ResponseReturnValue:
        if g.staff_member is not None:
            return redirect(get_next_path())
        form = SignInForm()
        if form.validate_on_submit():
            with limit_sign_in, form.catch_refusal(), allow_unaudited_commits():
                staff_session = staff.sign_in(str(form.id_token.data))
                session.clear()
                session[security.SESSION_ID_KEY] = staff_session.id
                return redirect(get_next_path(), HTTPStatus.SEE_OTHER)
        page = self.render_page(
            "sign_in",
            form=form,
            client_id=get_settings(GoogleSettings).google_client_id,
            script_url=get_settings(BackOfficeSettings).google_sign_in_script_url,
            hosted_domain=get_settings(BackOfficeSettings).staff_google_domain,
        )
        return security.set_policy(make_response(page), security.build_sign_in_policy())

    @expose("/renew")
    def renew_session(self) -> ResponseReturnValue:
        """Renew the session, as every request does. A page calls this while its user types."""
        return "", HTTPStatus.NO_CONTENT

    @expose("/sign-out", methods=("POST",))
    def sign_out(self) -> ResponseReturnValue:
        if session_id := security.get_session_id():
            with allow_unaudited_commits():
                staff.revoke_session(session_id)
        session.clear()
        flash("You are signed out.", "positive")
        return redirect(url_for(".sign_in"), HTTPStatus.SEE_OTHER)
