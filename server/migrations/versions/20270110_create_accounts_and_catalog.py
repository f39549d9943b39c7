"""Create accounts and catalog"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "956ea0fb91a4"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "catalog_revisions",
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("created_at", name=op.f("pk_catalog_revisions")),
    )
    op.create_table(
        "converted_assets",
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("source_hash", "kind", name=op.f("pk_converted_assets")),
    )
    op.create_table(
        "sign_in_throttles",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_sign_in_throttles")),
    )
    op.create_index(
        op.f("ix_sign_in_throttles_expires_at"), "sign_in_throttles", ["expires_at"], unique=False
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("frame_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("device", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "frames",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("optical", "sunglasses", name="frametype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("women", "men", "unisex", "kids", name="gender", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "shape",
            sa.Enum(
                "round",
                "square",
                "rectangle",
                "cat_eye",
                "aviator",
                "oval",
                "geometric",
                "other",
                name="shape",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "material",
            sa.Enum(
                "acetate",
                "metal",
                "titanium",
                "mixed",
                "other",
                name="material",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "rim_type",
            sa.Enum("full", "half", "rimless", name="rimtype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("lens_width_mm", sa.Integer(), nullable=False),
        sa.Column("bridge_mm", sa.Integer(), nullable=False),
        sa.Column("temple_mm", sa.Integer(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("currency_exponent", sa.Integer(), nullable=True),
        sa.Column("image_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("model_url", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("serialized_json", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_frames_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_frames")),
    )
    op.create_index(op.f("ix_frames_supplier_id"), "frames", ["supplier_id"], unique=False)
    op.create_index(op.f("ix_frames_updated_at_id"), "frames", ["updated_at", "id"], unique=False)
    op.create_table(
        "frame_variants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("frame_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("colour_name", sa.Text(), nullable=False),
        sa.Column("colour_hex", sa.Text(), nullable=False),
        sa.Column(
            "colour_family",
            sa.Enum(
                "black",
                "tortoise",
                "brown",
                "gold",
                "silver",
                "grey",
                "red",
                "pink",
                "purple",
                "blue",
                "green",
                "white",
                "clear",
                "other",
                name="colourfamily",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("price_minor", sa.BigInteger(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("texture_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["frame_id"], ["frames.id"], name=op.f("fk_frame_variants_frame_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_frame_variants")),
    )
    op.create_index(
        op.f("ix_frame_variants_frame_id"), "frame_variants", ["frame_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_frame_variants_frame_id"), table_name="frame_variants")
    op.drop_table("frame_variants")
    op.drop_index(op.f("ix_frames_updated_at_id"), table_name="frames")
    op.drop_index(op.f("ix_frames_supplier_id"), table_name="frames")
    op.drop_table("frames")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("suppliers")
    op.drop_index(op.f("ix_sign_in_throttles_expires_at"), table_name="sign_in_throttles")
    op.drop_table("sign_in_throttles")
    op.drop_table("converted_assets")
    op.drop_table("catalog_revisions")
    op.drop_table("accounts")
