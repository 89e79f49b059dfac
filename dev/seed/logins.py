from dataclasses import dataclass

from scrubset.accounts.plan_rules import Plan
from scrubset.accounts.schemas import UserRole
from scrubset.teams.roles import TeamRole


@dataclass(frozen=True, kw_only=True)
class Login:
    """A test login. Cards are named by their file in `cards/`."""

    email: str
    display_name: str
    role: UserRole
    plan: Plan = "premium"
    plan_days_left: int = 365
    team_role: TeamRole | None = None
    private_cards: tuple[str, ...] = ()
    shared_cards: tuple[str, ...] = ()
    published_cards: tuple[str, ...] = ()
    # The weekdays that have cases; Monday is 0.
    workdays: tuple[int, ...] = ()


TEAM_OWNER = Login(
    email="premium@example.com",
    display_name="Sam Lee",
    role="tech",
    team_role="owner",
    private_cards=("carotid-endarterectomy", "open-inguinal-hernia-repair"),
    shared_cards=(
        "laparoscopic-cholecystectomy",
        "laparoscopic-appendectomy",
        "total-knee-arthroplasty",
        "total-hip-arthroplasty",
    ),
    published_cards=("laparoscopic-appendectomy", "total-hip-arthroplasty"),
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
        private_cards=("carotid-endarterectomy", "tonsillectomy", "ureteroscopy"),
        shared_cards=("cesarean-delivery",),
        published_cards=(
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
        private_cards=("ureteroscopy",),
    ),
    Login(
        email="expired@example.com",
        display_name="Alex Morgan",
        role="tech",
        plan_days_left=-14,
        team_role="editor",
        private_cards=("tonsillectomy",),
        shared_cards=("lumbar-microdiscectomy",),
        published_cards=("lumbar-microdiscectomy",),
    ),
    Login(
        email="free@example.com",
        display_name="Jordan Kim",
        role="nurse",
        plan="free",
        private_cards=("open-inguinal-hernia-repair", "tonsillectomy", "ureteroscopy"),
        workdays=(2,),
    ),
)
