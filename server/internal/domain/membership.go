package domain

import "standfest/server/api"

// Membership holds a user's rights on one site. Every member may read and may report.
type Membership struct {
	Role    api.Role
	IsOwner bool
}

// CanEditSite also covers the site's template and dismantling a scaffold.
func (m Membership) CanEditSite() bool {
	return m.IsOwner || m.Role == api.RoleSiteManager || m.Role == api.RoleQualifiedPerson
}

// CanInspect reports whether the member may save an inspection of that kind.
func (m Membership) CanInspect(kind api.InspectionKind) bool {
	return kind == api.InspectionKindDaily || m.Role == api.RoleQualifiedPerson
}

// CanInvite also covers listing, resending and revoking invitations.
func (m Membership) CanInvite() bool {
	return m.IsOwner || m.Role == api.RoleSiteManager
}

// CanChangeRole keeps a site manager from changing the owner's role and their own.
func (m Membership) CanChangeRole(isTargetOwner, isTargetSelf bool) bool {
	return m.IsOwner || (m.Role == api.RoleSiteManager && !isTargetOwner && !isTargetSelf)
}

// CanRemove also covers leaving. The owner must transfer the site first.
func (m Membership) CanRemove(isTargetOwner, isTargetSelf bool) bool {
	return !isTargetOwner && (isTargetSelf || m.CanInvite())
}
