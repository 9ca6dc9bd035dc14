"""The wording of pushes. They show on a locked screen, so they name no license or plate."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from rooflight.alerts.schemas import Change, TicketChange
from rooflight.checks.schemas import CheckFlag, CheckKind
from rooflight.monitoring.schemas import Language


class PushText(NamedTuple):
    title: str
    body: str


class Template(NamedTuple):
    english: str
    spanish: str

    def render_text(self, language: Language, **values: object) -> str:
        return (self.spanish if language is Language.SPANISH else self.english).format(**values)


class PluralTemplate(NamedTuple):
    singular: Template
    plural: Template

    def render_text(self, language: Language, count: int, **values: object) -> str:
        template = self.singular if count == 1 else self.plural
        return template.render_text(language, count=count, **values)


STATUS_TITLES: dict[CheckKind, Template] = {
    "driver": Template("Possible issue with your license", "Posible problema con su licencia"),
    "vehicle": Template("Possible issue with your vehicle", "Posible problema con su vehículo"),
    "tickets": Template("Unpaid tickets need attention", "Sus multas necesitan atención"),
    "application": Template(
        "Possible issue with your application", "Posible problema con su solicitud"
    ),
}
STATUS_BODIES = {
    CheckFlag.NO_LONGER_LISTED: Template(
        "It no longer appears on TLC's active list. Verify with TLC before you drive.",
        "Ya no aparece en la lista activa de la TLC. Verifique con la TLC antes de manejar.",
    ),
    CheckFlag.NOT_ACTIVE: Template(
        "TLC's public data does not show it as active. Verify with TLC before you drive.",
        "Los datos públicos no muestran un estado activo. Verifique con la TLC antes de manejar.",
    ),
    CheckFlag.EXPIRED: Template(
        "Public data shows the TLC license as expired. Verify with TLC before you drive.",
        "La licencia de la TLC aparece vencida. Verifique con la TLC antes de manejar.",
    ),
    CheckFlag.DMV_REVOKED: Template(
        "The registration may be revoked. Verify with the DMV before you drive.",
        "El registro podría estar revocado. Verifique con el DMV antes de manejar.",
    ),
    CheckFlag.DMV_SUSPENDED: Template(
        "The registration may be suspended. Verify with the DMV before you drive.",
        "El registro podría estar suspendido. Verifique con el DMV antes de manejar.",
    ),
    CheckFlag.DMV_EXPIRED: Template(
        "The registration may have expired. Verify with the DMV before you drive.",
        "El registro podría estar vencido. Verifique con el DMV antes de manejar.",
    ),
    CheckFlag.DMV_SCOFFLAW: Template(
        "The registration may be flagged for unpaid tickets. Verify with the DMV.",
        "El registro podría estar marcado por multas sin pagar. Verifique con el DMV.",
    ),
    CheckFlag.PERMIT_NOT_ACTIVE: Template(
        "The green cab permit may not be active. Verify with TLC before you drive.",
        "El permiso de taxi verde podría no estar activo. Verifique con la TLC antes de manejar.",
    ),
    CheckFlag.PERMIT_EXPIRED: Template(
        "The green cab permit may have expired. Verify with TLC before you drive.",
        "El permiso de taxi verde podría estar vencido. Verifique con la TLC antes de manejar.",
    ),
    CheckFlag.BOOT_RISK: Template(
        "Your vehicle could be booted or towed for tickets in judgment. Tap to see what to do.",
        "Podrían inmovilizar o remolcar su vehículo por multas con fallo judicial. "
        "Toque para ver más.",
    ),
    CheckFlag.REGISTRATION_RISK: Template(
        "Tickets in judgment could block your registration. Tap to see what to do.",
        "Las multas con fallo judicial podrían bloquear su registro. Toque para ver más.",
    ),
    CheckFlag.APPLICATION_DENIED: Template(
        "Public data shows it as denied. Verify with TLC.",
        "Aparece como denegada en los datos públicos. Verifique con la TLC.",
    ),
    CheckFlag.IDENTIFIER_MISMATCH: Template(
        "Your plate and vehicle license do not match in TLC's public data. Tap to review them.",
        "La placa y la licencia del vehículo no coinciden en los datos de la TLC. Revíselas.",
    ),
}

NEW_TICKETS_TITLE = PluralTemplate(
    Template("New ticket", "Nueva multa"), Template("{count} new tickets", "{count} multas nuevas")
)
CHANGED_TICKETS_TITLE = PluralTemplate(
    Template("A ticket's balance changed", "Cambió el saldo de una multa"),
    Template("{count} ticket balances changed", "Cambió el saldo de {count} multas"),
)
AMOUNT_SENTENCE = PluralTemplate(
    Template(
        "City records show {amount} due on this ticket.",
        "La ciudad muestra {amount} por pagar en esta multa.",
    ),
    Template(
        "City records show {amount} due on these tickets.",
        "La ciudad muestra {amount} por pagar en estas multas.",
    ),
)
OTHER_CHANGES_SENTENCE = PluralTemplate(
    Template("Another ticket's balance changed.", "Cambió el saldo de otra multa."),
    Template("{count} other balances changed.", "Cambió el saldo de otras {count} multas."),
)
DETAILS_SENTENCE = Template("Tap for details.", "Toque para ver los detalles.")


def build_push_text(changes: Sequence[Change], language: Language) -> PushText:
    """`changes` is one status issue, or the ticket changes that share a push."""
    if changes[0].kind == "statusIssue":
        return PushText(
            STATUS_TITLES[changes[0].check_kind].render_text(language),
            STATUS_BODIES[changes[0].flags[0]].render_text(language),
        )
    new_tickets = [change for change in changes if change.kind == "ticketNew"]
    changed_tickets = [change for change in changes if change.kind == "ticketChanged"]
    title = NEW_TICKETS_TITLE if new_tickets else CHANGED_TICKETS_TITLE
    title_tickets: Sequence[TicketChange] = new_tickets or changed_tickets
    amounts = [ticket.amount_due_cents for ticket in title_tickets]

    sentences = []
    if None not in amounts:
        amount = _format_dollars(sum(filter(None, amounts)))
        sentences.append(AMOUNT_SENTENCE.render_text(language, len(amounts), amount=amount))
    if new_tickets and changed_tickets:
        sentences.append(OTHER_CHANGES_SENTENCE.render_text(language, len(changed_tickets)))
    sentences.append(DETAILS_SENTENCE.render_text(language))
    return PushText(title.render_text(language, len(title_tickets)), " ".join(sentences))


def _format_dollars(cents: int) -> str:
    return f"${Decimal(cents) / 100:,.2f}".removesuffix(".00")
