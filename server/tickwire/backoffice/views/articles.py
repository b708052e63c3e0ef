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

from tickwire.backoffice.edit_forms import EditForm
from tickwire.backoffice.formatting import format_label, format_time
from tickwire.backoffice.forms import ConsoleForm, ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.views.editor import EditorView
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError
from tickwire.market.instruments import list_instruments
from tickwire.news import models, publishing
from tickwire.news.models import Article, ArticleKind, ArticleStatus, Category
from tickwire.news.text import build_summary

FEED_STATUSES = [ArticleStatus.PUBLISHED, ArticleStatus.RETRACTED]
KIND_LABELS = {ArticleKind.ANALYSIS: "Daily analysis", ArticleKind.COMPANY: "Company update"}


class ArticleForm(EditForm):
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

    def prepare_fields(self, record: Article | None, *, has_input: bool) -> None:
        """Leave a derived summary empty, so that it follows edits of the body."""
        if record and not has_input and record.summary == build_summary(record.body):
            self.summary.data = None


class ScheduleForm(ConsoleForm):
    publish_at = ZonedDateTimeField("Publish at (UTC)", [InputRequired()])


def build_content(values: dict[str, Any]) -> publishing.ArticleContent:
    values = {**values, "summary": values["summary"] or ""}
    return publishing.ArticleContent(**values)


def get_article(article_id: uuid.UUID, *conditions: Any) -> Article:
    article = db.session.scalar(sa.select(Article).where(Article.id == article_id, *conditions))
    if article is None:
        raise NotFoundError("Article", article_id)
    return article


def describe_publication(article: Article) -> str:
    if article.status == ArticleStatus.SCHEDULED and article.published_at:
        return f"Scheduled for {format_time(article.published_at)}"
    return format_label(article.status)


class ArticleView(EditorView):
    slug = "articles"
    title = "Articles"
    icon = "article"
    description = "Daily analysis and company updates, newest first."
    model = Article
    change_action = AuditAction.ARTICLE_SAVED
    change_message = "The article is saved."

    def create_record(self, record_id: uuid.UUID, values: dict[str, Any]) -> ResponseReturnValue:
        article = publishing.create_article(build_content(values), record_id)
        self.add_entry(article, self.change_action, "New draft")
        return self.confirm_change(self.change_message, self.get_record_url(article))

    def update_record(self, record: Article, values: dict[str, Any], edits: dict[str, Any]) -> None:
        publishing.update_article(record.id, build_content(values | edits))

    def describe_record(self, record: Article) -> str:
        return record.headline if record.editorial else f"{record.source}: {record.headline}"

    def get_record_url(self, record: Article) -> str:
        return url_for(".show_article", article_id=record.id)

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

    @expose("/feeds")
    def list_feed_stories(self) -> ResponseReturnValue:
        status = request.args.get("status", ArticleStatus.PUBLISHED, type=ArticleStatus)
        words = request.args.get("q", "").split()
        statement = sa.select(Article).where(
            ~Article.editorial,
            Article.status == status,
            *(Article.headline.icontains(word, autoescape=True) for word in words),
        )
        page = fetch_page(
            statement,
            [Article.published_at, Article.id],
            limit=DEFAULT_PAGE_SIZE,
            cursor=request.args.get("cursor"),
            descending=True,
        )
        return self.render_page("feed_stories", page=page, status=status, statuses=FEED_STATUSES)

    @expose("/new", methods=("GET", "POST"))
    @expose("/<uuid:article_id>/edit", methods=("GET", "POST"))
    def edit_article(self, article_id: uuid.UUID | None = None) -> ResponseReturnValue:
        article = preview = get_article(article_id, Article.editorial) if article_id else None
        form = ArticleForm(article)
        if "preview" not in request.form:
            if response := self.handle_form(form):
                return response
        elif form.validate():
            with form.catch_refusal():
                preview = publishing.preview_article(build_content(form.get_values()))
        return self.render_page("article_editor", form=form, article=article, preview=preview)

    @expose("/<uuid:article_id>")
    def show_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_page("article", article=get_article(article_id), form=ScheduleForm())

    @expose("/<uuid:article_id>/publish", methods=("POST",))
    def publish_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        action, message = AuditAction.ARTICLE_PUBLISHED, "The article is published."
        return self.change_status(article_id, publishing.publish_article, action, message)

    @expose("/<uuid:article_id>/schedule", methods=("POST",))
    def schedule_article(self, article_id: uuid.UUID) -> ResponseReturnValue:
        form = ScheduleForm()
        if not form.validate():
            return self.render_page("article", article=get_article(article_id), form=form)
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
        apply_change: Callable[[uuid.UUID], Article | None],
        action: AuditAction,
        message: str,
    ) -> ResponseReturnValue:
        form = ScheduleForm()
        with form.catch_refusal(), atomic():
            article = publishing.lock_article(article_id, list(ArticleStatus))
            old_state = describe_publication(article)
            is_deleted = apply_change(article_id) is None
            new_state = "Deleted" if is_deleted else describe_publication(article)
            self.add_entry(article, action, f"{old_state} → {new_state}")
            url = None if article.editorial else url_for(".list_feed_stories")
            return self.confirm_change(message, url)
        return self.render_page("article", article=get_article(article_id), form=form)
