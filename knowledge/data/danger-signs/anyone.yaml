# Signs that are an emergency in anyone.
