import uuid
from collections.abc import Callable
from functools import partial
from typing import Any

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import SelectField, SelectMultipleField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_label
from tickwire.backoffice.forms import ConsoleForm, ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import NotFoundError
from tickwire.market.instruments import list_instruments
from tickwire.news import models, publishing
from tickwire.news.models import Article, ArticleKind, ArticleStatus, Category
from tickwire.news.text import build_summary

KIND_LABELS = {ArticleKind.ANALYSIS: "Daily analysis", ArticleKind.COMPANY: "Company update"}


class ArticleForm(ConsoleForm):
    headline = StringField("Headline", [DataRequired(), Length(max=models.MAX_HEADLINE_LENGTH)])
    kind = SelectField(
        "Type", choices=build_choices(KIND_LABELS, KIND_LABELS.__getitem__), coerce=ArticleKind
    )
    category = SelectField(
        "Category", choices=build_choices(Category, format_label), coerce=Category
    )
    author_role = StringField(
        "Author role", [DataRequired(), Length(max=models.MAX_AUTHOR_ROLE_LENGTH)]
    )
    body = TextAreaField(
        "Body",
        [DataRequired(), Length(max=models.MAX_BODY_LENGTH)],
        description="Plain text. Each line is a paragraph.",
    )
    summary = StringField(
        "Summary (optional)",
        [Length(max=models.MAX_SUMMARY_LENGTH)],
        description="Shown in lists. If empty, it is the start of the body.",
    )
    symbols = SelectMultipleField(
        "Related instruments",
        [Length(max=models.MAX_ARTICLE_SYMBOLS, message="Choose at most %(max)d instruments.")],
        choices=lambda: [instrument.symbol for instrument in list_instruments()],
    )

    def __init__(self, article: Article | None) -> None:
        super().__init__(obj=article)
        # A derived summary stays empty in the form, so that it follows edits of the body.
        if article and not self.is_submitted() and article.summary == build_summary(article.body):
            self.summary.data = None

    def build_content(self) -> publishing.ArticleContent:
        values = self.get_values()
        values["summary"] = values["summary"] or ""
        return publishing.ArticleContent(**values)


class ScheduleForm(ConsoleForm):
    publish_at = ZonedDateTimeField("Publish at (UTC)", [InputRequired()])


def get_own_article(article_id: uuid.UUID) -> Article:
    article = db.session.get(Article, article_id)
    if article is None or not article.editorial:
        raise NotFoundError("Article", article_id)
    return article


def save_article(article: Article | None, content: publishing.ArticleContent) -> Article:
    subject_id = article.id if article else None
    action = AuditAction.ARTICLE_SAVED
    audit.add_entry(get_current_member(), action, content.headline, subject_id=subject_id)
    if article:
        return publishing.update_article(article.id, content)
    return publishing.create_article(content)


class ArticleView(ConsoleView):
    slug = "articles"
    title = "Articles"
    icon = "article"
    description = "Daily analysis and company updates. A published one reaches open apps at once."
    roles = (Role.EDITOR,)

    def render(self, template: str, **context: Any) -> str:
        return super().render(template, kind_labels=KIND_LABELS, **context)

    @expose("/")
    def list_articles(self) -> ResponseReturnValue:
        statement = sa.select(Article).where(Article.editorial)
        if status := request.args.get("status", type=ArticleStatus):
            statement = statement.where(Article.status == status)
        page = fetch_page(
            statement,
            [Article.created_at, Article.id],
            limit=DEFAULT_PAGE_SIZE,
            cursor=request.args.get("cursor"),
            descending=True,
        )
        return self.render_page("articles", page=page, status=status, statuses=list(ArticleStatus))

    @expose("/new", methods=("GET", "POST"))
    @expose("/<uuid:article_id>/edit", methods=("GET", "POST"))
    def edit_article(self, article_id: uuid.UUID | None = None) -> ResponseReturnValue:
        article = preview = get_own_article(article_id) if article_id else None
        form = ArticleForm(article)
        if form.validate_on_submit():
            with form.catch_refusal():
                if "preview" in request.form:
                    preview = publishing.preview_article(form.build_content())
                else:
                    article = save_article(article, form.build_content())
                    url = url_for(".show_article", article_id=article.id)
                    return self.confirm_change("The article is saved.", url)
        return self.render_page("article_editor", form=form, article=article, preview=preview)

    @expose("/<uuid:article_id>")
    def show_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_page("article", article=get_own_article(article_id), form=ScheduleForm())

    @expose("/<uuid:article_id>/publish", methods=("POST",))
    def publish_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        action, message = AuditAction.ARTICLE_PUBLISHED, "The article is published."
        return self.change_status(article_id, publishing.publish_article, action, message)

    @expose("/<uuid:article_id>/schedule", methods=("POST",))
    def schedule_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        form = ScheduleForm()
        if not form.validate():
            return self.render_page("article", article=get_own_article(article_id), form=form)
        schedule = partial(publishing.schedule_article, **form.get_values())
        action, message = AuditAction.ARTICLE_SCHEDULED, "The article is scheduled."
        return self.change_status(article_id, schedule, action, message)

    @expose("/<uuid:article_id>/retract", methods=("POST",))
    def retract_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        action, message = AuditAction.ARTICLE_RETRACTED, "The article is retracted."
        return self.change_status(article_id, publishing.retract_article, action, message)

    @expose("/<uuid:article_id>/delete", methods=("POST",))
    def delete_draft(self, article_id: uuid.UUID) -> ResponseReturnValue:
        action, message = AuditAction.DRAFT_DELETED, "The draft is deleted."
        return self.change_status(article_id, publishing.delete_draft, action, message)

    def change_status(
        self,
        article_id: uuid.UUID,
        apply_change: Callable[[uuid.UUID], object],
        action: AuditAction,
        message: str,
    ) -> ResponseReturnValue:
        article = get_own_article(article_id)
        form = ScheduleForm()
        with form.catch_refusal():
            audit.add_entry(get_current_member(), action, article.headline, subject_id=article_id)
            apply_change(article_id)
            return self.confirm_change(message)
        return self.render_page("article", article=get_own_article(article_id), form=form)
