"""The advisor: parse a message, apply the guardrails, retrieve facts and compose a reply."""
