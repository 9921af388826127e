"""An advisor model with one canned reply. The server's guardrails still apply to it."""

from advisor.engine.types import AdvisorRequest, Reply


class FakeAdvisor:
    def generate_reply(self, request: AdvisorRequest) -> Reply:
        return Reply(
            reply_type="answer",
            topic="uses",
            text="**Demo reply.** It contains no health information.",
            follow_ups=("What is moringa used for?",),
        )
