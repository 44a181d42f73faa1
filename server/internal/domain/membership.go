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
