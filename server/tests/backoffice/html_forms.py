"""Reads a page's form into the values that a browser would submit."""

from collections import defaultdict
from html.parser import HTMLParser


class FormParser(HTMLParser):
    """Collects the controls of the first POST form in the page's `main` element."""

    def __init__(self):
        super().__init__()
        self.action = None
        self.values = defaultdict(list)
        self.open_tag = self.control_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        self.open_tag = tag
        if tag == "form":
            self.action = attributes.get("action")
        elif tag in ("select", "textarea"):
            self.control_name = attributes["name"]
        elif tag == "option":
            if "selected" in attributes or not self.values[self.control_name]:
                self.values[self.control_name] = [attributes["value"]]
        elif tag == "input" and (attributes["type"] != "checkbox" or "checked" in attributes):
            self.values[attributes["name"]].append(attributes["value"].replace("\n", ""))

    def handle_data(self, data):
        if self.open_tag == "textarea":
            text = data.replace("\r\n", "\n").removeprefix("\n")
            self.values[self.control_name] = [text.replace("\n", "\r\n")]

    def handle_endtag(self, tag):
        self.open_tag = None


class HtmlForm:
    """The form on the page `response`, which `console` can submit any number of times."""

    def __init__(self, console, response):
        parser = FormParser()
        parser.feed(response.text.partition("<main")[2].partition("</form>")[0])
        self.console = console
        self.path = (parser.action or response.request.path).removeprefix("/backoffice")
        self.values = dict(parser.values)

    def get_value(self, name):
        return self.values[name][0]

    def submit(self, **changes):
        return self.console.post(self.path, **self.values | changes)
