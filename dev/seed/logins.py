from dataclasses import dataclass

from scrubset.accounts.plan_rules import Plan
from scrubset.accounts.schemas import UserRole
from scrubset.teams.roles import TeamRole


@dataclass(frozen=True, kw_only=True)
class Login:
    """A test login. A card name is the stem of a file in `cards/`."""

    email: str
    display_name: str
    role: UserRole
    plan: Plan = "premium"
    days_until_plan_expiry: int = 365
    team_role: TeamRole | None = None
    private_card_names: tuple[str, ...] = ()
    shared_card_names: tuple[str, ...] = ()
    published_card_names: tuple[str, ...] = ()
    # The weekdays that have cases; Monday is 0.
    workdays: tuple[int, ...] = ()


TEAM_OWNER = Login(
    email="premium@example.com",
    display_name="Sam Lee",
    role="tech",
    team_role="owner",
    private_card_names=("carotid-endarterectomy", "open-inguinal-hernia-repair"),
    shared_card_names=(
        "laparoscopic-cholecystectomy",
        "laparoscopic-appendectomy",
        "total-knee-arthroplasty",
        "total-hip-arthroplasty",
    ),
    published_card_names=("laparoscopic-appendectomy", "total-hip-arthroplasty"),
    workdays=(0, 1, 3, 4),
)

LOGINS = (
    TEAM_OWNER,
    Login(
        email="editor@example.com",
        display_name="Dana Whitfield",
        role="nurse",
        plan="enterprise",
        team_role="editor",
        private_card_names=("carotid-endarterectomy", "tonsillectomy", "ureteroscopy"),
        shared_card_names=("cesarean-delivery",),
        published_card_names=(
            "cesarean-delivery",
            "carotid-endarterectomy",
            "tonsillectomy",
            "ureteroscopy",
        ),
    ),
    Login(
        email="viewer@example.com",
        display_name="Priya Nair",
        role="nurse",
        team_role="viewer",
        private_card_names=("ureteroscopy",),
    ),
    Login(
        email="expired@example.com",
        display_name="Alex Morgan",
        role="tech",
        days_until_plan_expiry=-14,
        team_role="editor",
        private_card_names=("tonsillectomy",),
        shared_card_names=("lumbar-microdiscectomy",),
        published_card_names=("lumbar-microdiscectomy",),
    ),
    Login(
        email="free@example.com",
        display_name="Jordan Kim",
        role="nurse",
        plan="free",
        private_card_names=("open-inguinal-hernia-repair", "tonsillectomy", "ureteroscopy"),
        workdays=(2,),
    ),
)
